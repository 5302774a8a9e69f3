import {
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RectButton, Swipeable } from 'react-native-gesture-handler';
import { Glyph } from '../../components/Glyph';
import { notify } from '../../components/overlays/Toasts';
import { useProductStyles } from '../../styles/productStyles';
import { usePalette } from '../../styles/stylesFor';
import { useSurfaceStyles } from '../../styles/surfaceStyles';

const FAR_ENOUGH = 96;

interface Props extends PropsWithChildren {
  rowId: string;
  onPress(): void;
  onDelete(): Promise<void>;
}

export function SwipeToDelete({
  rowId,
  onPress,
  onDelete,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useProductStyles();
  const surfaces = useSurfaceStyles();
  const swipeable = useRef<Swipeable>(null);
  const isSwiped = useRef(false);

  // The list reuses a swiped-away row for another price.
  useLayoutEffect(() => {
    if (isSwiped.current) {
      isSwiped.current = false;
      swipeable.current?.reset();
    }
  }, [rowId]);

  function remove() {
    isSwiped.current = true;
    onDelete().catch(() => {
      swipeable.current?.close();
      notify({ text: t('common.saveFailed') });
    });
  }

  const renderBehind = () => (
    <View style={styles.swipeBehind}>
      <Glyph name="trash-can-outline" size={26} colour="onExpensive" />
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      testID={`swipe-${rowId}`}
      rightThreshold={FAR_ENOUGH}
      overshootRight={false}
      renderRightActions={renderBehind}
      onSwipeableWillOpen={remove}
    >
      <RectButton
        accessible
        accessibilityRole="button"
        accessibilityActions={[
          { name: 'activate' },
          { name: 'delete', label: t('common.delete') },
        ]}
        underlayColor={usePalette().text}
        style={styles.historyRow}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? remove() : onPress()
        }
        onPress={onPress}
      >
        <View style={surfaces.listRow}>
          {children}
          <View style={surfaces.hairline} />
        </View>
      </RectButton>
    </Swipeable>
  );
}
