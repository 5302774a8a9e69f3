import { TOUCH_TARGET } from '../constants/layout';
import { stylesFor } from './stylesFor';

export const useButtonStyles = stylesFor(palette => ({
  wide: { minHeight: 50, paddingHorizontal: 4, borderWidth: 1 },
  main: { backgroundColor: palette.primary, borderColor: palette.primary },
  danger: { backgroundColor: palette.error, borderColor: palette.error },
  outlined: { backgroundColor: palette.card, borderColor: palette.outline },
  glyph: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
  // Chips are drawn smaller than their targets, so the row lends back the rest.
  chipRow: { flexGrow: 0, marginBottom: -7 },
  chips: { gap: 8 },
  chipTarget: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
  chip: {
    justifyContent: 'center',
    alignItems: 'center',
    minHeight: 34,
    maxWidth: 260,
    paddingHorizontal: 13,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  chipChosen: {
    borderColor: palette.primary,
    backgroundColor: palette.primaryTint,
  },
  chipText: { maxWidth: '100%' },
}));
