import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TemplatePicker } from '../../components/TemplatePicker';
import { TextField } from '../../components/TextField';
import { useServices } from '../../contexts/ServicesContext';
import type { TemplateOptions } from '../../domain/entities/page';
import { MAX_TITLE_LENGTH, normalizeName } from '../../domain/library/itemNames';
import { useErrorToast } from '../../hooks/useErrorToast';
import { createNote } from '../../services/documents/createDocument';

interface NewNoteSheetProps {
  folderId: string | null;
  onClose(): void;
}

export function NewNoteSheet({ folderId, onClose }: NewNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const [title, setTitle] = useState('');
  const defaultTitle = t('library.untitledNote');
  const creation = useMutation({
    mutationFn: (options: TemplateOptions) =>
      createNote(services, { ...options, folderId, title: normalizeName(title) || defaultTitle }),
    onSuccess(note) {
      onClose();
      navigation.navigate('Reader', { documentId: note.id });
    },
    onError: useErrorToast(),
  });
  return (
    <TemplatePicker
      title={t('library.newNote')}
      confirmLabel={t('library.createNote')}
      hasUnsavedChanges={title !== ''}
      isBusy={creation.isPending}
      onConfirm={creation.mutate}
      onClose={onClose}
    >
      <TextField
        label={t('library.title')}
        placeholder={defaultTitle}
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        onChangeText={setTitle}
      />
    </TemplatePicker>
  );
}
