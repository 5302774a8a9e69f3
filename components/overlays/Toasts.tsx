import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOverlayStyles } from '../../styles/overlayStyles';
import { Touchable } from '../buttons/Touchable';
import { Words } from '../Words';

const ABOVE_BOTTOM_BUTTONS = 86;

interface Notice {
  text: string;
  /** A notice with an action stays until it is dismissed. */
  action?: { title: string; onPress(): void };
}

export function notify(notice: Notice): void {
  Toast.show({ type: 'notice', props: notice, autoHide: !notice.action });
}

export const dismissNotice = (): void => Toast.hide();

function NoticeBar({ text, action }: Notice) {
  const styles = useOverlayStyles();
  useAnnouncement(text);
  return (
    <View role="status" style={styles.toast}>
      <Words colour="background" style={styles.toastText}>
        {text}
      </Words>
      {action && (
        <Touchable
          // The toast's own swipe would take over at the least slip of the thumb.
          cancelable={false}
          style={styles.toastAction}
          onPress={action.onPress}
        >
          <Words kind="button" colour="background">
            {action.title}
          </Words>
        </Touchable>
      )}
    </View>
  );
}

const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <NoticeBar {...props} />,
};

export function Toasts(): ReactElement {
  const bottomOffset = useSafeAreaInsets().bottom + ABOVE_BOTTOM_BUTTONS;
  return (
    <Toast config={CONFIG} position="bottom" bottomOffset={bottomOffset} />
  );
}
