import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WideButton } from '../../components/buttons/WideButton';
import { Question } from '../../components/overlays/Question';
import { notify } from '../../components/overlays/Toasts';
import { nameKey } from '../../domain/names';
import { useStack } from '../../hooks/useStack';
import { useStores } from '../../store/context';

export function DeleteAllData(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { history } = useStores();
  /** Null while the question is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const word = t('settings.erase.word');

  async function erase() {
    await history.deleteAll();
    notify({ text: t('settings.erase.done') });
    stack.popToTop();
  }

  return (
    <>
      <WideButton
        kind="plainDanger"
        title={t('settings.erase.action')}
        onPress={() => setTyped('')}
      />
      {typed !== null && (
        <Question
          destructive
          title={t('settings.erase.title')}
          body={t('settings.erase.body')}
          yes={t('settings.erase.confirm')}
          failure={t('settings.erase.failed')}
          ready={nameKey(typed) === nameKey(word)}
          onYes={erase}
          onNo={() => setTyped(null)}
          field={{
            frame: { label: t('settings.erase.prompt', { word }) },
            value: typed,
            autoCapitalize: 'characters',
            onChangeText: setTyped,
          }}
        />
      )}
    </>
  );
}
