import { StyleSheet, type TextStyle } from 'react-native';

const TABULAR: TextStyle = {
  fontFamily: 'Inter-Bold',
  fontVariant: ['tabular-nums'],
};

export const textStyles = StyleSheet.create({
  title: { fontFamily: 'Manrope-Bold', fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: 'Manrope-Bold', fontSize: 17, lineHeight: 22 },
  button: { fontFamily: 'Manrope-Bold', fontSize: 14, lineHeight: 20 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 22 },
  small: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: 'Inter-SemiBold', fontSize: 12, lineHeight: 16 },
  field: { fontFamily: 'Inter-Regular', fontSize: 18 },
  price: { ...TABULAR, fontSize: 17, lineHeight: 22 },
  headline: { ...TABULAR, fontSize: 26, lineHeight: 32 },
});

export type TextKind = keyof typeof textStyles;

/** Thai, less the baht sign, which Inter has. */
export const THAI_RUN = /([\u0e01-\u0e3a\u0e40-\u0e5b]+)/;

/** Inter and Manrope have no Thai, and phones fall back to system fonts only. */
export function thaiFontFor(text: string, kind: TextKind): TextStyle | null {
  if (!THAI_RUN.test(text)) {
    return null;
  }
  const isRegular = textStyles[kind].fontFamily === 'Inter-Regular';
  return {
    fontFamily: isRegular ? 'NotoSansThai-Regular' : 'NotoSansThai-SemiBold',
  };
}

/** Thai stacks vowels and tone marks above and below its letters. */
export const thaiLineFor = (kind: TextKind): TextStyle => ({
  lineHeight: Math.round(textStyles[kind].fontSize * 1.6),
});
