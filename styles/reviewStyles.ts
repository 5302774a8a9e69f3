import { PAGE_PADDING } from '../constants/layout';
import { stylesFor } from './stylesFor';

export const useReviewStyles = stylesFor(palette => ({
  form: { paddingBottom: 10 },
  formRow: { paddingHorizontal: PAGE_PADDING, paddingVertical: 6 },
  position: { marginRight: 10 },
  crop: {
    flexDirection: 'row',
    height: 104,
    padding: 6,
    borderRadius: 12,
    backgroundColor: palette.field,
  },
  cropOfLine: { height: 56 },
  cropBadge: { justifyContent: 'flex-end', paddingLeft: 4 },
  enlarged: { flexGrow: 1, paddingBottom: PAGE_PADDING },
  enlargedTag: { flexGrow: 1, height: 340 },
  enlargedLine: { width: 760, height: 170 },
  verdict: { gap: 6 },
  verdictScroll: { flexGrow: 0 },
}));
