import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { layout } from '../../styles/layoutStyles';

export interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** A button of any shape, which dims under the thumb. */
export function Touchable({
  style,
  ...pressable
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        style,
        pressed && layout.pressed,
        pressable.disabled && layout.disabled,
      ]}
    />
  );
}
