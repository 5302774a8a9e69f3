import { Button } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useButtonStyles } from '../../styles/buttonStyles';
import { layout } from '../../styles/layoutStyles';
import { usePalette } from '../../styles/stylesFor';
import { Words } from '../Words';

const LOOK = {
  main: { face: 'main', ink: 'onPrimary' },
  danger: { face: 'danger', ink: 'onPrimary' },
  plain: { face: 'outlined', ink: 'text' },
  plainDanger: { face: 'outlined', ink: 'error' },
} as const;

/** Any larger, and a word breaks when three buttons share a small phone. */
const LARGEST_TEXT_IN_A_ROW = 1.6;

interface Props {
  title: string;
  kind?: keyof typeof LOOK;
  disabled?: boolean;
  /** Its action is under way. */
  busy?: boolean;
  /** Shares a row with other buttons. */
  inRow?: boolean;
  onPress(): void;
}

export function WideButton({
  title,
  kind = 'main',
  disabled,
  busy,
  inRow,
  onPress,
}: Props): ReactElement {
  const styles = useButtonStyles();
  const { face, ink } = LOOK[kind];
  return (
    <Button
      radius={10}
      aria-label={title}
      loading={busy}
      loadingProps={{ color: usePalette()[ink] }}
      disabled={disabled}
      containerStyle={[inRow && layout.fill, disabled && layout.disabled]}
      buttonStyle={[styles.wide, styles[face]]}
      disabledStyle={styles[face]}
      onPress={() => onPress()}
    >
      <Words
        kind="button"
        colour={ink}
        maxFontSizeMultiplier={inRow ? LARGEST_TEXT_IN_A_ROW : undefined}
        style={[layout.centredText, layout.shrink]}
      >
        {title}
      </Words>
    </Button>
  );
}
