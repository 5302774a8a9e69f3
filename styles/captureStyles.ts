import { StyleSheet } from 'react-native';
import { PAGE_PADDING, TAG_GUIDE, TOUCH_TARGET } from '../constants/layout';
import { stylesFor } from './stylesFor';

export const percent = (share: number): `${number}%` => `${share * 100}%`;

export const useCaptureStyles = stylesFor(palette => ({
  lens: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: PAGE_PADDING,
    borderRadius: 12,
    backgroundColor: palette.lens,
  },
  still: { ...StyleSheet.absoluteFill, backgroundColor: palette.lens },
  guide: {
    position: 'absolute',
    left: percent(TAG_GUIDE.x),
    top: percent(TAG_GUIDE.y),
    width: percent(TAG_GUIDE.width),
    height: percent(TAG_GUIDE.height),
    pointerEvents: 'none',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: palette.onLens,
    boxShadow: `0 0 0 600px ${palette.scrim}`,
  },
  controls: {
    justifyContent: 'center',
    gap: 8,
    minHeight: 120,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 10,
  },
  shutterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  besideShutter: { width: TOUCH_TARGET },
  shutter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 76,
    height: 76,
    borderRadius: 38,
    borderWidth: 5,
    borderColor: palette.primaryTint,
    backgroundColor: palette.primary,
  },
  progressTrack: {
    height: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: palette.field,
  },
  progress: { height: 6, backgroundColor: palette.primary },
}));
