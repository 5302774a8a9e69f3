import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Glyph } from '../../components/Glyph';
import { Sheet } from '../../components/overlays/Sheet';
import { useCapture } from '../../store/context';
import { layout } from '../../styles/layoutStyles';
import { useReviewStyles } from '../../styles/reviewStyles';

interface Props {
  /** A receipt's line, which is a long strip. */
  isLine: boolean;
  /** The crop is on its way, so its room is held and the form does not jump. */
  isExpected: boolean;
}

export function CropPreview({
  isLine,
  isExpected,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useReviewStyles();
  const uri = useCapture(state => state.cropUri);
  const [enlarged, setEnlarged] = useState(false);
  if (uri === null && !isExpected) {
    return null;
  }

  const picture = uri !== null && (
    <Image source={{ uri }} resizeMode="contain" style={layout.fill} />
  );
  const close = () => setEnlarged(false);
  return (
    <View style={styles.formRow}>
      <Touchable
        aria-label={t('review.crop.enlarge')}
        style={[styles.crop, isLine && styles.cropOfLine]}
        onPress={() => setEnlarged(true)}
      >
        {picture}
        <View style={styles.cropBadge}>
          <Glyph name="magnify-plus-outline" size={20} />
        </View>
      </Touchable>
      {enlarged && (
        <Sheet title={t('review.crop.title')} onClose={close}>
          <ScrollView horizontal contentContainerStyle={styles.enlarged}>
            <Touchable
              aria-label={t('review.crop.shrink')}
              style={isLine ? styles.enlargedLine : styles.enlargedTag}
              onPress={close}
            >
              {picture}
            </Touchable>
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}
