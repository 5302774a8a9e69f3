import { createContext, use, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { TapGate } from '../TapGate';

const IsInModal = createContext(false);

/**
 * A modal that reuses the one around it, if any. Wrap overlays that follow each
 * other in one, because iOS can fail to present a modal while another leaves.
 */
export function SharedModal({ children, ...modal }: ModalProps): ReactNode {
  const content = <TapGate>{children}</TapGate>;
  return use(IsInModal) ? (
    content
  ) : (
    <Modal transparent {...modal}>
      <IsInModal value>{content}</IsInModal>
    </Modal>
  );
}
