import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { LoadingBlock } from '../../../components/LoadingBlock';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { StatusMessage } from '../../../components/StatusMessage';
import { usePlatform } from '../../../contexts/PlatformContext';
import type { LectureLink } from '../../../domain/entities/document';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles } from '../../../theme/appTheme';
import { spacing } from '../../../theme/tokens';

/** `offline` means that the page could not start or finish loading without a connection. */
type LoadStatus = 'loading' | 'loaded' | 'offline' | 'failed';

interface LecturePageProps {
  lecture: LectureLink;
  onReload(): void;
  onOpenInBrowser(): void;
}

/** One attempt to load a lecture. A page that has loaded stays when the connection drops, and plays what it buffered. */
export function LecturePage({ lecture, onReload, onOpenInBrowser }: LecturePageProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { WebPageView } = usePlatform();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const [status, setStatus] = useState<LoadStatus>(isOnline ? 'loading' : 'offline');

  useEffect(() => {
    if (status === 'offline' && isOnline) onReload();
  }, [status, isOnline, onReload]);

  if (status === 'offline' || status === 'failed') {
    const icon = status === 'offline' ? 'wifi-off' : 'alert-circle-outline';
    return (
      <StatusMessage
        // In half of a phone's height, the icon would push the buttons out of the pane.
        icon={isCompact ? undefined : icon}
        title={t(`lectures.${status}Title`)}
        message={t(`lectures.${status}Message`)}
      >
        {status === 'failed' && (
          <ActionButton variant="primary" icon="refresh" label={t('common.retry')} onPress={onReload} />
        )}
        <ActionButton icon="open-in-new" label={t('lectures.openInBrowser')} onPress={onOpenInBrowser} />
      </StatusMessage>
    );
  }
  return (
    <View style={styles.page}>
      {!isOnline && (
        <NoticeBanner tone="warning" icon="wifi-off" message={t('lectures.offlineTitle')} style={styles.banner} />
      )}
      <WebPageView
        url={lecture.url}
        title={lecture.title}
        // Android also reports a finished load for a page that failed.
        onLoad={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
        onError={() => setStatus(isOnline ? 'failed' : 'offline')}
      />
      {status === 'loading' && (
        <View role="progressbar" aria-label={t('common.loading')} style={styles.progress}>
          <LoadingBlock style={styles.progressBar} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1 },
  banner: { margin: spacing.sm },
  progress: { position: 'absolute', width: '100%' },
  progressBar: { height: 3, borderRadius: 0, backgroundColor: colors.link },
}));
