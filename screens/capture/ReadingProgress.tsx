import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WideButton } from '../../components/buttons/WideButton';
import { Words } from '../../components/Words';
import { useTapPause } from '../../hooks/tapPause';
import { percent, useCaptureStyles } from '../../styles/captureStyles';
import { layout } from '../../styles/layoutStyles';

interface Props {
  share: number;
  onCancel(): void;
}

export function ReadingProgress({ share, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useCaptureStyles();
  useTapPause();
  return (
    <>
      <Words kind="small" colour="quiet" style={layout.centredText}>
        {t('capture.reading')}
      </Words>
      <View
        accessible
        role="progressbar"
        aria-label={t('capture.reading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(share * 100)}
        style={styles.progressTrack}
      >
        <View style={[styles.progress, { width: percent(share) }]} />
      </View>
      <WideButton kind="plain" title={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
