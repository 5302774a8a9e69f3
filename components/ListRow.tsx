import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { useSurfaceStyles } from '../styles/surfaceStyles';

type Props = PropsWithChildren<Omit<PressableProps, 'children' | 'style'>>;

export function ListRow({ children, ...pressable }: Props): ReactElement {
  const styles = useSurfaceStyles();
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        styles.listRow,
        pressed && styles.listRowPressed,
      ]}
    >
      {children}
      <View style={styles.hairline} />
    </Pressable>
  );
}
