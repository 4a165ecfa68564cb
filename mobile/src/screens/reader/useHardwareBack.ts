import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSettingsStore } from '../../contexts/SettingsContext';
import { handleBackPress } from './handleBackPress';
import { useReaderStore } from './ReaderContext';

export function useHardwareBack(): void {
  const readerStore = useReaderStore();
  const settingsStore = useSettingsStore();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
        handleBackPress(readerStore, settingsStore),
      );
      return () => subscription.remove();
    }, [readerStore, settingsStore]),
  );
}
