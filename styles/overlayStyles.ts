import { PAGE_PADDING, TOUCH_TARGET } from '../constants/layout';
import { stylesFor } from './stylesFor';

export const useOverlayStyles = stylesFor(palette => ({
  backdrop: { backgroundColor: palette.scrim },
  sheetPlace: {
    width: '100%',
    maxHeight: '88%',
    marginTop: 'auto',
    padding: 0,
    elevation: 0,
    shadowColor: 'transparent',
    backgroundColor: 'transparent',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: palette.card,
  },
  sheetHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_PADDING,
    paddingRight: 4,
    paddingVertical: 6,
  },
  menuIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    marginRight: 4,
    borderRadius: 14,
    backgroundColor: palette.primaryTint,
  },
  dialog: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    padding: 0,
    borderRadius: 20,
    backgroundColor: palette.card,
  },
  dialogScroll: { flexGrow: 0 },
  dialogContent: { gap: 14, padding: 20 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET,
    marginHorizontal: PAGE_PADDING,
    borderRadius: 10,
    backgroundColor: palette.text,
  },
  toastText: { flex: 1, paddingHorizontal: 16, paddingVertical: 10 },
  toastAction: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 18,
  },
}));
