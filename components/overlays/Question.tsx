import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { layout } from '../../styles/layoutStyles';
import { useOverlayStyles } from '../../styles/overlayStyles';
import { WideButton } from '../buttons/WideButton';
import { Callout } from '../Callout';
import { TextBox } from '../forms/TextBox';
import { Heading } from '../Heading';
import { Words } from '../Words';
import { Layer } from './Layer';

interface Props {
  title: string;
  body?: string;
  /** A box for a typed answer. Its return key says yes. */
  field?: ComponentProps<typeof TextBox>;
  yes: string;
  no?: string;
  /** What to say when `onYes` rejects. */
  failure?: string;
  destructive?: boolean;
  ready?: boolean;
  onYes(): unknown;
  onNo(): void;
}

/** A dialog that asks before acting, and stays open if the action fails. */
export function Question({
  title,
  body,
  yes,
  no,
  failure,
  destructive = false,
  ready = true,
  onYes,
  onNo,
  field,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useOverlayStyles();
  const { busy, failed, attempt } = useAttempt();
  return (
    <Layer label={title} style={styles.dialog} onClose={onNo}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialogScroll}
        contentContainerStyle={styles.dialogContent}
      >
        <Heading>{title}</Heading>
        {body !== undefined && <Words>{body}</Words>}
        {field && (
          <TextBox {...field} onSubmitEditing={() => ready && attempt(onYes)} />
        )}
        {failed && (
          <Callout kind="failure">{failure ?? t('common.saveFailed')}</Callout>
        )}
        <View style={layout.stack}>
          <WideButton
            kind={destructive ? 'danger' : 'main'}
            title={yes}
            disabled={!ready}
            busy={busy}
            onPress={() => attempt(onYes)}
          />
          <WideButton
            kind="plain"
            title={no ?? t('common.cancel')}
            disabled={busy}
            onPress={onNo}
          />
        </View>
      </ScrollView>
    </Layer>
  );
}
