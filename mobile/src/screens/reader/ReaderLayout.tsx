import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSetting } from '../../contexts/SettingsContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createThemedStyles } from '../../theme/appTheme';
import { ReaderTopBar } from './chrome/ReaderTopBar';
import { useReaderState } from './ReaderContext';
import { ReaderDialogs } from './ReaderDialogs';
import { ReaderOverlay } from './ReaderOverlay';
import { getActivePane } from './readerStore';
import { SplitView } from './split/SplitView';

export function ReaderLayout(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const isFocusMode = useSetting((settings) => settings.focusMode);
  const pane = useReaderState((state) => getActivePane(state).controller);
  const hasChrome = pane !== null && !isFocusMode;
  const hasBottomBar = hasChrome && isCompact;

  const bodyInsets = { paddingTop: isFocusMode ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.screen}>
      {hasChrome && <ReaderTopBar pane={pane} />}
      <View style={[styles.body, bodyInsets]}>
        <SplitView bottomInset={hasBottomBar ? 0 : insets.bottom} />
      </View>
      <ReaderOverlay />
      {pane && <ReaderDialogs pane={pane} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.readerBackground },
  body: { flex: 1, flexDirection: 'row' },
}));
