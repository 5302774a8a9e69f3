import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useFormStyles } from '../../styles/formStyles';
import { Touchable } from '../buttons/Touchable';
import { Words } from '../Words';

interface Props<Option> extends PropsWithChildren {
  label: string;
  options: readonly Option[];
  chosen: Option | undefined;
  titleOf(option: Option): string;
  onChoose(option: Option): void;
}

export function Segments<Option>({
  label,
  options,
  chosen,
  titleOf,
  onChoose,
  children,
}: Props<Option>): ReactElement {
  const styles = useFormStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map(option => (
        <Touchable
          key={titleOf(option)}
          role="radio"
          aria-checked={option === chosen}
          style={[styles.segment, option === chosen && styles.segmentChosen]}
          onPress={() => onChoose(option)}
        >
          <Words kind="strong" colour={option === chosen ? 'text' : 'primary'}>
            {titleOf(option)}
          </Words>
        </Touchable>
      ))}
      {children}
    </View>
  );
}
