import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** A modal that covers the whole window, system bars included, in every orientation. */
export function TransparentModal(modalProps: ModalProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...modalProps}
    />
  );
}
