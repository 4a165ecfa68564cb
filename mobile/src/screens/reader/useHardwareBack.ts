import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSettingsStore } from '../../contexts/SettingsContext';
import { returnFromJump } from './links/linkJumps';
import { useReaderStore } from './ReaderContext';
import { getActivePane, getPaneSearch } from './readerStore';

/** Android's back button leaves focus mode, then the search, then each link jump, and only then the reader. */
export function useHardwareBack(): void {
  const readerStore = useReaderStore();
  const settingsStore = useSettingsStore();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const pane = getActivePane(readerStore.getState());
        if (settingsStore.getState().focusMode) settingsStore.setState({ focusMode: false });
        else if (getPaneSearch(pane)) readerStore.setSearch(pane.id, null);
        else return returnFromJump(readerStore, pane.id);
        return true;
      });
      return () => subscription.remove();
    }, [readerStore, settingsStore]),
  );
}
