import { Overlay, type OverlayProps } from '@rneui/themed';
import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAreTapsPaused } from '../../hooks/tapPause';
import { layout } from '../../styles/layoutStyles';
import { useOverlayStyles } from '../../styles/overlayStyles';
import { SharedModal } from './SharedModal';

// Overlay takes any component here, though its types ask for a class.
const ModalComponent = SharedModal as unknown as OverlayProps['ModalComponent'];

interface Props extends PropsWithChildren {
  label: string;
  style: StyleProp<ViewStyle>;
  onClose(): void;
}

/** Lies over the dimmed screen and clear of the keyboard, for as long as it is mounted. */
export function Layer({
  label,
  style,
  onClose,
  children,
}: Props): ReactElement {
  return (
    <Overlay
      isVisible
      aria-label={label}
      ModalComponent={ModalComponent}
      backdropStyle={useOverlayStyles().backdrop}
      overlayStyle={[style, useAreTapsPaused() && layout.untouchable]}
      pressableProps={{ accessible: false }}
      onBackdropPress={onClose}
    >
      {children}
    </Overlay>
  );
}
