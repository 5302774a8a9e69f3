import { PAGE_PADDING } from '../constants/layout';
import { stylesFor } from './stylesFor';

const ADD_BUTTON = 60;

export const useProductStyles = stylesFor(palette => ({
  aboveList: { gap: 8, paddingHorizontal: PAGE_PADDING, paddingBottom: 4 },
  clearOfAddButton: { paddingBottom: ADD_BUTTON + 2 * PAGE_PADDING },
  addButton: {
    position: 'absolute',
    right: PAGE_PADDING,
    bottom: PAGE_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    width: ADD_BUTTON,
    height: ADD_BUTTON,
    borderRadius: 20,
    backgroundColor: palette.primary,
    boxShadow: '0 4px 12px rgba(43, 16, 34, 0.3)',
  },
  current: { gap: 4 },
  figure: { paddingTop: 8, borderTopWidth: 1, borderColor: palette.divider },
  historyHeading: { marginBottom: -14 },
  historyRow: { backgroundColor: palette.background },
  swipeBehind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: PAGE_PADDING,
    backgroundColor: palette.expensive,
  },
}));
