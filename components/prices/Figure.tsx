import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { textStyles } from '../../styles/textStyles';
import { Words } from '../Words';

const LONGEST_HEADLINE = 19;

interface Props {
  kind?: 'price' | 'headline';
  style?: StyleProp<TextStyle>;
  /** A price in words, such as `฿89.00/l`. */
  children: string;
}

/** A price in heavy digits, with its currency and unit smaller and quieter. */
export function Figure({
  kind: wanted = 'price',
  style,
  children,
}: Props): ReactElement {
  const kind = children.length > LONGEST_HEADLINE ? 'price' : wanted;
  const [, currency, digits, unit] =
    /^(\D*)([\d.,]*)(.*)$/.exec(children) ?? [];
  const quiet = {
    kind: kind === 'price' ? 'label' : 'strong',
    colour: 'quiet',
    style: { lineHeight: textStyles[kind].lineHeight },
  } as const;
  return (
    <Words kind={kind} style={style}>
      <Words {...quiet}>{currency}</Words>
      {digits}
      {unit !== '' && <Words {...quiet}>{unit}</Words>}
    </Words>
  );
}
