import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import type { LectureLink } from '../../../domain/entities/document';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { PaneHeader } from '../split/PaneHeader';
import { LecturePage } from './LecturePage';

export function LecturePane({ paneId, lecture }: { paneId: number; lecture: LectureLink }): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [loadCount, setLoadCount] = useState(0);
  const reloadPage = (): void => setLoadCount((count) => count + 1);
  const openInBrowser = (): void => void openURL(lecture.url).catch(showError);
  return (
    <>
      <PaneHeader paneId={paneId} title={lecture.title}>
        <IconButton icon="refresh" label={t('lectures.reload')} onPress={reloadPage} />
        <IconButton icon="open-in-new" label={t('lectures.openInBrowser')} onPress={openInBrowser} />
      </PaneHeader>
      <LecturePage
        key={`${loadCount} ${lecture.url}`}
        lecture={lecture}
        onReload={reloadPage}
        onOpenInBrowser={openInBrowser}
      />
    </>
  );
}
