import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSetting } from '../../contexts/SettingsContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createThemedStyles } from '../../theme/appTheme';
import { BottomToolBar } from './chrome/BottomToolBar';
import { ReaderTopBar } from './chrome/ReaderTopBar';
import { useReaderState, useReaderStore } from './ReaderContext';
import { ReaderDialogs } from './ReaderDialogs';
import { ReaderOverlay } from './ReaderOverlay';
import { getActivePane } from './readerStore';
import { SidebarPanel } from './sidebar/SidebarPanel';
import { SidebarSheet } from './sidebar/SidebarSheet';
import { SplitView } from './split/SplitView';
import { useHardwareBack } from './useHardwareBack';

export function ReaderLayout(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const isFocusMode = useSetting((settings) => settings.focusMode);
  const pane = useReaderState((state) => getActivePane(state).controller);
  const isSidebarOpen = useReaderState((state) => state.isSidebarOpen);
  const readerStore = useReaderStore();
  useHardwareBack();

  // After a rotation, an open side panel would otherwise become a sheet that covers the page.
  useLayoutEffect(() => readerStore.setState({ isSidebarOpen: false }), [readerStore, isCompact]);

  const hasChrome = pane !== null && !isFocusMode;
  const hasBottomBar = hasChrome && isCompact;
  const hasSidebar = hasChrome && isSidebarOpen;
  const dialogs = pane && <ReaderDialogs pane={pane} />;
  const bodyInsets = { paddingTop: isFocusMode ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.screen}>
      {hasChrome && <ReaderTopBar pane={pane} />}
      <View style={[styles.body, bodyInsets]}>
        {hasSidebar && !isCompact && <SidebarPanel pane={pane} />}
        <SplitView bottomInset={hasBottomBar ? 0 : insets.bottom} />
      </View>
      {hasBottomBar && <BottomToolBar />}
      <ReaderOverlay />
      {hasSidebar && isCompact ? <SidebarSheet pane={pane}>{dialogs}</SidebarSheet> : dialogs}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.readerBackground },
  body: { flex: 1, flexDirection: 'row' },
}));
