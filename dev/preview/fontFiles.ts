import { mapValues } from 'es-toolkit/object';
import path from 'node:path';
import fonts from '../../assets/fonts.json';

const ICON_FONT =
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

/** Each font that the phones bundle, by family. */
export const FONT_FILES = mapValues(
  { ...fonts, MaterialDesignIcons: ICON_FONT },
  file => path.resolve('node_modules', file),
);
