import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WideButton } from '../../components/buttons/WideButton';
import { Message } from '../../components/Message';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { LIMITS } from '../../constants/limits';
import { useStores } from '../../store/context';
import type { ScreenProps } from '../../types/navigation';
import { ICON_FOR } from './icons';
import { Scanner } from './Scanner';
import { useCameraAccess } from './useCameraAccess';
import type { Setback } from './useScan';
import { useStartCapture } from './useStartCapture';

export function ScanScreen({ route }: ScreenProps<'Scan'>): ReactElement {
  const { subject, merchant } = route.params;
  const { t } = useTranslation();
  const { camera } = useStores();
  const access = useCameraAccess();
  const start = useStartCapture('replace');
  const [setback, setSetback] = useState<Setback | null>(null);

  const enterManually = (
    <WideButton
      kind="plain"
      title={t('capture.way.manual')}
      onPress={() => start('manual', { merchant })}
    />
  );

  return (
    <Page>
      <PageHeader
        icon={ICON_FOR[subject]}
        title={t(`capture.way.${subject}`)}
        subtitle={t(`capture.aim.${subject}`)}
      />
      {access === 'denied' && (
        <Message
          icon="camera-off-outline"
          title={t('capture.denied.title')}
          detail={t('capture.denied.body')}
        >
          <WideButton
            title={t('capture.denied.openSettings')}
            onPress={camera.openSettings}
          />
          {enterManually}
        </Message>
      )}
      {access === 'granted' && setback && (
        <Message
          icon="image-search-outline"
          title={t(`capture.${setback}`, { most: LIMITS.photoMegapixels })}
        >
          <WideButton
            title={t(
              setback === 'unavailable' ? 'common.retry' : 'capture.retake',
            )}
            onPress={() => setSetback(null)}
          />
          {enterManually}
        </Message>
      )}
      {access === 'granted' && !setback && (
        <Scanner request={route.params} onSetback={setSetback} />
      )}
    </Page>
  );
}
