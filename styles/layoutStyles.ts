import { StyleSheet } from 'react-native';
import { PAGE_PADDING } from '../constants/layout';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stretch: { flexGrow: 1, flexShrink: 1 },
  gutter: { paddingHorizontal: PAGE_PADDING },
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: 16, gap: 14 },
  stack: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  /** Two ends of a line, which become two lines when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  spreadStart: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  spreadEnd: { flexShrink: 1, marginLeft: 'auto' },
  centredText: { textAlign: 'center' },
  untouchable: { pointerEvents: 'none' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.35 },
});
