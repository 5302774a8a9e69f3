import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  ScrollView,
  useAnimatedValue,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TIMING } from '../../constants/timing';
import { layout } from '../../styles/layoutStyles';
import { useOverlayStyles } from '../../styles/overlayStyles';
import { GlyphButton } from '../buttons/GlyphButton';
import { Heading } from '../Heading';
import { Layer } from './Layer';

const RISE = 160;

interface Props extends PropsWithChildren {
  title: string;
  /** Takes its full height, for content that scrolls by itself. */
  tall?: boolean;
  onClose(): void;
}

/** Rises when it is mounted. Unlike RNEUI's BottomSheet, it avoids the keyboard. */
export function Sheet({
  title,
  tall = false,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useOverlayStyles();
  const paddingBottom = useSafeAreaInsets().bottom + 8;
  const translateY = useAnimatedValue(RISE);

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(translateY, {
      toValue: 0,
      duration: TIMING.sheet,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  return (
    <Layer
      label={title}
      style={[styles.sheetPlace, tall && layout.fill]}
      onClose={onClose}
    >
      <Animated.View
        style={[
          styles.sheet,
          tall && layout.fill,
          { paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.sheetHeader}>
          <Heading>{title}</Heading>
          <GlyphButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {tall ? children : <ScrollView>{children}</ScrollView>}
      </Animated.View>
    </Layer>
  );
}
