import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export const PRESENTATION_TIMEOUT_MS = 500;
const MAX_PRESENTATION_TIMEOUT_MS = 3000;

const IsInsideModalContext = createContext(false);

interface TransparentModalProps {
  'aria-label': string;
  onRequestClose(): void;
  children: ReactNode;
}

/** iOS ignores a modal that opens while a sibling or a system picker is on screen, so it is retried until shown. */
function NativeModal({ children, ...modalProps }: TransparentModalProps): ReactNode {
  const [attemptCount, setAttemptCount] = useState(1);
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'ios' || isShown) return;
    // The timeout grows, so that content that is slow to mount is not remounted forever.
    const timeoutMs = Math.min(attemptCount * PRESENTATION_TIMEOUT_MS, MAX_PRESENTATION_TIMEOUT_MS);
    const timer = setTimeout(() => setAttemptCount(attemptCount + 1), timeoutMs);
    return () => clearTimeout(timer);
  }, [attemptCount, isShown]);

  return (
    <Modal
      key={attemptCount}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={() => setIsShown(true)}
      {...modalProps}
    >
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}

/**
 * A modal that covers the whole window, system bars included, in every orientation. On iOS, one inside another also
 * covers system pickers and share sheets, so open those from an outermost modal.
 */
export function TransparentModal(props: TransparentModalProps): ReactNode {
  const isInsideModal = use(IsInsideModalContext);
  if (Platform.OS !== 'ios' || !isInsideModal) return <NativeModal {...props} />;
  // When nested view controllers are dismissed together, the outer one can stay on screen and block every touch.
  return (
    <FullWindowOverlay>
      <View aria-label={props['aria-label']} collapsable={false} style={StyleSheet.absoluteFill}>
        {props.children}
      </View>
    </FullWindowOverlay>
  );
}
