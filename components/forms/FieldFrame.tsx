import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormStyles } from '../../styles/formStyles';
import { layout } from '../../styles/layoutStyles';
import { Touchable } from '../buttons/Touchable';
import { Words } from '../Words';
import { CheckMark } from './CheckMark';

export interface Framing {
  label: string;
  /** A quiet remark at the far end of the label's line. */
  aside?: string;
  error?: string;
  /** Present while the field is marked "check". */
  onAccept?(): void;
}

/** How a field's own box shows, and tells a screen reader, its mark or error. */
export function useBoxState({ error, onAccept }: Framing): {
  style: StyleProp<ViewStyle>;
  hint: string | undefined;
} {
  const { t } = useTranslation();
  const styles = useFormStyles();
  return {
    style: [
      styles.box,
      onAccept && styles.marked,
      error !== undefined && styles.invalid,
    ],
    hint: error ?? (onAccept && t('review.mark.hint')),
  };
}

export function FieldFrame({
  label,
  aside,
  error,
  onAccept,
  children,
}: PropsWithChildren<Framing>): ReactElement {
  const { t } = useTranslation();
  const styles = useFormStyles();
  return (
    <View>
      <View style={styles.labelRow}>
        <Words kind="label" colour="primary">
          {label}
        </Words>
        {onAccept && (
          <Touchable
            aria-label={t('review.mark.accept', { field: label })}
            style={styles.markTarget}
            onPress={onAccept}
          >
            <CheckMark />
          </Touchable>
        )}
        {aside !== undefined && (
          <Words kind="small" colour="quiet" style={layout.spreadEnd}>
            {aside}
          </Words>
        )}
      </View>
      {children}
      {error !== undefined && (
        <Words
          role="alert"
          aria-live="polite"
          kind="small"
          colour="error"
          style={styles.below}
        >
          {error}
        </Words>
      )}
    </View>
  );
}
