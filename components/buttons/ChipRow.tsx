import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { pauseTaps } from '../../hooks/tapPause';
import { useButtonStyles } from '../../styles/buttonStyles';
import { Words } from '../Words';
import { Touchable } from './Touchable';

export const MOST_CHIPS = 5;

export interface Chip {
  title: string;
  chosen?: boolean;
  onPress(): void;
}

/** Values on offer for the field above, one tap each. */
export function ChipRow({
  chips,
}: {
  chips: readonly Chip[];
}): ReactElement | null {
  const styles = useButtonStyles();
  if (chips.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipRow}
      contentContainerStyle={styles.chips}
    >
      {chips.map(({ title, chosen, onPress }, place) => (
        <Touchable
          key={place}
          style={styles.chipTarget}
          onPress={() => {
            pauseTaps();
            onPress();
          }}
        >
          <View style={[styles.chip, chosen && styles.chipChosen]}>
            <Words
              kind="label"
              colour="primary"
              numberOfLines={1}
              style={styles.chipText}
            >
              {title}
            </Words>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}
