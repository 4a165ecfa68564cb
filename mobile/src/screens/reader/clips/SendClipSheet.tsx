import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentPickerSheet } from '../../../components/DocumentPickerSheet';
import type { MenuItem } from '../../../components/MenuSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useSetting } from '../../../contexts/SettingsContext';
import { findDocument } from '../../../db/repositories/documentRepository';
import type { Document } from '../../../domain/entities/document';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useReaderState } from '../ReaderContext';
import { findOtherPane } from '../readerStore';

interface SendClipSheetProps {
  /** The pane that holds the clip. */
  paneId: number;
  /** Null asks for a new error note. The caller closes the sheet. */
  onSelect(note: Document | null): void;
  onClose(): void;
}

function isNote({ kind, deletedAt }: Document): boolean {
  return (kind === 'note' || kind === 'merged') && deletedAt === null;
}

/** Offers the note in the other pane or else the last used one, then a new error note, then all notes. */
export function SendClipSheet({ paneId, onSelect, onClose }: SendClipSheetProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const otherDocumentId = useReaderState((state) => findOtherPane(state, paneId)?.controller?.documentStore.documentId);
  const lastNoteId = useSetting((settings) => settings.lastClipNoteId);
  const candidateIds = [otherDocumentId, lastNoteId].filter((id) => typeof id === 'string');
  const { data: candidates, isPending } = useLocalQuery({
    queryKey: ['clipNoteCandidates', candidateIds],
    queryFn: () => Promise.all(candidateIds.map((id) => findDocument(database, id))),
    dependsOn: ['document'],
    gcTime: 0,
  });
  // A row that appeared later would move the others under the user's finger.
  if (isPending) return null;

  const suggestedNote = candidates?.find((candidate) => candidate && isNote(candidate));
  const actions: MenuItem[] = [
    { label: t('clips.newErrorNote'), icon: 'notebook-plus-outline', onPress: () => onSelect(null) },
  ];
  if (suggestedNote) {
    const isInOtherPane = suggestedNote.id === otherDocumentId;
    actions.unshift({
      label: suggestedNote.title,
      description: t(isInOtherPane ? 'clips.otherPane' : 'clips.lastUsed'),
      icon: isInOtherPane ? 'view-split-vertical' : 'history',
      onPress: () => onSelect(suggestedNote),
    });
  }
  return (
    <DocumentPickerSheet
      title={t('clips.send')}
      filter={isNote}
      extraActions={actions}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
