import { TOUCH_TARGET } from '../constants/layout';
import { stylesFor } from './stylesFor';

export const useFormStyles = stylesFor(palette => ({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    minHeight: 22,
    marginBottom: 4,
  },
  // The mark is small, and its target reaches over the gap above the label.
  markTarget: {
    minHeight: TOUCH_TARGET,
    marginTop: -22,
    marginBottom: -4,
    paddingTop: 22,
    paddingBottom: 4,
  },
  box: {
    minHeight: 50,
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: palette.field,
    backgroundColor: palette.field,
  },
  // The border shows focus, in place of the outline that a browser adds.
  input: { color: palette.text, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  marked: { borderColor: palette.check, backgroundColor: palette.check },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.error },
  pair: { gap: 10 },
  sideBySide: { flexDirection: 'row' },
  wider: { flex: 4 },
  // Wide enough for a label and its mark.
  narrower: { flex: 3, minWidth: 138 },
  below: { marginTop: 4 },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 1,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: palette.field,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: 49,
    paddingHorizontal: 6,
    borderRadius: 4,
  },
  segmentChosen: {
    backgroundColor: palette.selection,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)',
  },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: 14,
    backgroundColor: palette.field,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    fontSize: 16,
  },
  weekday: { flex: 1, paddingVertical: 6, textAlign: 'center' },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: 10,
  },
  dayChosen: { backgroundColor: palette.primary },
}));
