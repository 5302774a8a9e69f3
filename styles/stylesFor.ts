import { useTheme } from '@rneui/themed';
import { memoize } from 'es-toolkit/function';
import { StyleSheet } from 'react-native';
import type { Palette } from '../theme';

export const usePalette = (): Palette => useTheme().theme.colors;

/** Makes a hook for a style sheet that is built once a palette, not once a row. */
export function stylesFor<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const sheetFor = memoize((palette: Palette) =>
    StyleSheet.create<Styles>(describe(palette) as never),
  );
  return function useSheet() {
    return sheetFor(usePalette());
  };
}
