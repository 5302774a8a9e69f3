import type { GlyphName } from '../../components/Glyph';
import type { Source } from '../../types/records';

export const ICON_FOR: Record<Source, GlyphName> = {
  tag: 'camera-outline',
  receipt: 'receipt-text-outline',
  manual: 'pencil-outline',
};
