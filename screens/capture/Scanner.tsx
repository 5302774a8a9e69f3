import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Glyph } from '../../components/Glyph';
import { useCapture, useStores } from '../../store/context';
import { TAG_GUIDE } from '../../constants/layout';
import { useCaptureStyles } from '../../styles/captureStyles';
import type { Shutter } from '../../types/camera';
import type { Routes } from '../../types/navigation';
import { ReadingProgress } from './ReadingProgress';
import { useScan, type Setback } from './useScan';

interface Props {
  request: Routes['Scan'];
  onSetback(setback: Setback): void;
}

export function Scanner({ request, onSetback }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useCaptureStyles();
  const { Viewfinder } = useStores().camera;
  const shutter = useRef<Shutter>(null);
  const [abilities, setAbilities] = useState<{ hasTorch: boolean } | null>(
    null,
  );
  const [torch, setTorch] = useState(false);
  const { progress, scan, cancel } = useScan(request, onSetback);
  const photo = useCapture(state => state.photo);
  const isTag = request.subject === 'tag';

  return (
    <>
      <View style={styles.lens}>
        <Viewfinder
          ref={shutter}
          active={photo === null}
          torch={torch}
          guide={isTag ? TAG_GUIDE : null}
          onReady={setAbilities}
          onUnavailable={() => onSetback('unavailable')}
        />
        {isTag && <View style={styles.guide} />}
        {photo && (
          <Image
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={styles.still}
          />
        )}
      </View>
      <View style={styles.controls}>
        {progress === null ? (
          <View style={styles.shutterRow}>
            <View style={styles.besideShutter} />
            <Touchable
              aria-label={t('capture.takePhoto')}
              disabled={abilities === null}
              style={styles.shutter}
              onPress={() => shutter.current && scan(shutter.current)}
            >
              <Glyph name="camera" size={30} colour="onPrimary" />
            </Touchable>
            <View style={styles.besideShutter}>
              {abilities?.hasTorch && (
                <GlyphButton
                  role="switch"
                  aria-checked={torch}
                  icon={torch ? 'flashlight' : 'flashlight-off'}
                  label={t('capture.torch')}
                  onPress={() => setTorch(!torch)}
                />
              )}
            </View>
          </View>
        ) : (
          <ReadingProgress share={progress} onCancel={cancel} />
        )}
      </View>
    </>
  );
}
