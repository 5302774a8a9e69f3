import type { ColourName } from '../theme';

/** Each fill, with the colour that reads on it. */
export const INK_ON = {
  great: 'onGreat',
  good: 'onGood',
  normal: 'onNormal',
  expensive: 'onExpensive',
  check: 'onCheck',
  field: 'quiet',
} as const satisfies Partial<Record<ColourName, ColourName>>;

export type Tone = keyof typeof INK_ON;
