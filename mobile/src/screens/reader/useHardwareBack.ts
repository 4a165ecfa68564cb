import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSettingsStore } from '../../contexts/SettingsContext';
import { returnFromJump } from './links/linkJumps';
import { useReaderStore } from './ReaderContext';

/** Android's back button leaves focus mode, then returns through the link jumps, and only then leaves the reader. */
export function useHardwareBack(): void {
  const readerStore = useReaderStore();
  const settingsStore = useSettingsStore();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (!settingsStore.getState().focusMode)
          return returnFromJump(readerStore, readerStore.getState().activePaneId);
        settingsStore.setState({ focusMode: false });
        return true;
      });
      return () => subscription.remove();
    }, [readerStore, settingsStore]),
  );
}
