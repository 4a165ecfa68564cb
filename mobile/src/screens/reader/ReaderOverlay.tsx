import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../contexts/SettingsContext';
import { ExitFocusButton } from './chrome/ExitFocusButton';
import { ClipDragLayer } from './clips/ClipDragLayer';

/** The layer above both panes and the bars. It covers the window, so its children use window coordinates. */
export function ReaderOverlay(): ReactNode {
  const isFocusMode = useSetting((settings) => settings.focusMode);
  return (
    <View style={styles.overlay}>
      {isFocusMode && <ExitFocusButton />}
      <ClipDragLayer />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
