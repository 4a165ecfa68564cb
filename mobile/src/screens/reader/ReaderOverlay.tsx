import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../contexts/SettingsContext';
import { ExitFocusButton } from './chrome/ExitFocusButton';

/** The layer above both panes and the bars. It covers the window, so its children use window coordinates. */
export function ReaderOverlay(): ReactNode {
  const isFocusMode = useSetting((settings) => settings.focusMode);
  return <View style={styles.overlay}>{isFocusMode && <ExitFocusButton />}</View>;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
