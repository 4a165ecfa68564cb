import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentPickerSheet } from '../../../components/DocumentPickerSheet';
import type { MenuItem } from '../../../components/MenuSheet';
import type { NoteTarget } from '../../../services/omr/clipWrongQuestions';
import { useSession } from '../SessionContext';
import { useLiveDocument } from '../useLiveDocument';

interface NotePickerSheetProps {
  onSelect(target: NoteTarget): void;
  onClose(): void;
}

export function NotePickerSheet({ onSelect, onClose }: NotePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { title, errorNoteId } = useSession();
  const { data: lastNote, isPending } = useLiveDocument(errorNoteId);
  if (isPending) return null;

  const newNoteTitle = t('clips.errorNoteTitle', { title });
  const actions: MenuItem[] = [
    {
      icon: 'notebook-plus-outline',
      label: t('clips.newErrorNote'),
      description: newNoteTitle,
      onPress: () => onSelect({ newNoteTitle }),
    },
  ];
  if (lastNote) {
    actions.unshift({
      icon: 'history',
      label: t('omrResult.clip.lastNote', { title: lastNote.title }),
      description: t('omrResult.clip.lastNoteHint'),
      onPress: () => onSelect({ noteId: lastNote.id }),
    });
  }
  return (
    <DocumentPickerSheet
      title={t('omrResult.clip.chooseNote')}
      filter={({ id, filePath }) => filePath === null && id !== errorNoteId}
      extraActions={actions}
      onSelect={({ id }) => onSelect({ noteId: id })}
      onClose={onClose}
    />
  );
}
