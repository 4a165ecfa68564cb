import type { SettingsStore } from '../../stores/settingsStore';
import { returnFromJump } from './links/linkJumps';
import { getActivePane, getPaneSearch, type ReaderStore } from './readerStore';

/**
 * Android's back button leaves focus mode, then closes the search, then returns through the link jumps. Returns false
 * when none of these applies, so that the navigator leaves the reader.
 */
export function handleBackPress(readerStore: ReaderStore, settingsStore: SettingsStore): boolean {
  if (settingsStore.getState().focusMode) {
    settingsStore.setState({ focusMode: false });
    return true;
  }
  const activePane = getActivePane(readerStore.getState());
  if (getPaneSearch(activePane)) {
    readerStore.setSearch(activePane.id, null);
    return true;
  }
  return returnFromJump(readerStore, activePane.id);
}
