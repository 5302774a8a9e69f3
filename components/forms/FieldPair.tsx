import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormStyles } from '../../styles/formStyles';

const LARGEST_TEXT_SIDE_BY_SIDE = 1.35;

/** Two fields side by side, or one above the other when text is large. */
export function FieldPair({
  children: [wider, narrower],
}: {
  children: [ReactNode, ReactNode];
}): ReactElement {
  const styles = useFormStyles();
  const fits = useWindowDimensions().fontScale <= LARGEST_TEXT_SIDE_BY_SIDE;
  return (
    <View style={[styles.pair, fits && styles.sideBySide]}>
      <View style={fits && styles.wider}>{wider}</View>
      <View style={fits && styles.narrower}>{narrower}</View>
    </View>
  );
}
