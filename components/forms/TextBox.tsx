import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useFormStyles } from '../../styles/formStyles';
import { usePalette } from '../../styles/stylesFor';
import { textStyles, thaiFontFor } from '../../styles/textStyles';
import { FieldFrame, useBoxState, type Framing } from './FieldFrame';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  frame: Framing;
  value: string;
}

export function TextBox({ frame, ...input }: Props): ReactElement {
  const styles = useFormStyles();
  const box = useBoxState(frame);
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame}>
      <TextInput
        aria-label={frame.label}
        accessibilityHint={box.hint}
        autoComplete="off"
        autoCorrect={false}
        placeholderTextColor={usePalette().placeholder}
        {...input}
        style={[
          textStyles.field,
          thaiFontFor(input.value, 'field'),
          box.style,
          styles.input,
          input.multiline && styles.multiline,
          focused && frame.error === undefined && styles.focused,
        ]}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </FieldFrame>
  );
}
