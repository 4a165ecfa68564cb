import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { TransparentModal } from '../../../components/TransparentModal';

interface OverlayModalProps {
  /** The accessibility label. */
  label: string;
  onClose(): void;
  /** Positioned in window coordinates. */
  children: ReactNode;
}

/** A modal that leaves the page fully visible, and closes when the user presses outside its children. */
export function OverlayModal({ label, onClose, children }: OverlayModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TransparentModal aria-label={label} onRequestClose={onClose}>
      <Pressable role="button" aria-label={t('common.close')} onPress={onClose} style={styles.backdrop} />
      {children}
    </TransparentModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
