import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { LoadFailure } from '../../../components/LoadFailure';
import { LoadingBlock } from '../../../components/LoadingBlock';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { StatusMessage } from '../../../components/StatusMessage';
import { listLectureLinks } from '../../../db/repositories/attachmentRepository';
import type { LectureLink } from '../../../domain/entities/document';
import { getSiteName } from '../../../domain/lectureUrl';
import { spacing } from '../../../theme/tokens';
import { useReaderStore } from '../ReaderContext';
import { useDocumentRecords } from '../useDocumentRecords';

/** The lectures that are saved with a document. Choosing one opens it in the other pane. */
export function LectureListSheet({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation();
  const { openDialog, closeDialog, openInOtherPane } = useReaderStore();
  const query = useDocumentRecords(documentId, 'lectureLinks', listLectureLinks);

  function openLecture(lecture: LectureLink): void {
    closeDialog();
    openInOtherPane({ kind: 'lecture', lecture });
  }

  function renderLectures(): ReactNode {
    if (query.isPending) return <LoadingBlock style={styles.skeleton} />;
    if (query.isError) return <LoadFailure onRetry={query.refetch} />;
    if (query.data.length === 0) {
      return (
        <StatusMessage icon="play-box-outline" title={t('lectures.emptyTitle')} message={t('lectures.emptyMessage')} />
      );
    }
    return (
      <RowGroup>
        {query.data.map((lecture) => (
          <View key={lecture.id} style={styles.row}>
            <View style={styles.lecture}>
              <ListRow
                icon="play-circle-outline"
                label={lecture.title}
                description={getSiteName(lecture.url)}
                accessory={null}
                onPress={() => openLecture(lecture)}
              />
            </View>
            <IconButton
              icon="pencil-outline"
              label={t('lectures.edit', { title: lecture.title })}
              onPress={() => openDialog({ kind: 'lectureForm', lecture })}
            />
          </View>
        ))}
      </RowGroup>
    );
  }

  const actions = (
    <ActionButton
      variant="primary"
      icon="plus"
      label={t('lectures.add')}
      onPress={() => openDialog({ kind: 'lectureForm' })}
    />
  );
  return (
    <Sheet title={t('lectures.title')} actions={actions} onClose={closeDialog}>
      {renderLectures()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 64 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  lecture: { flex: 1 },
});
