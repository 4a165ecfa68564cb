import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FormSheet } from '../../../components/FormSheet';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import type { LectureLink } from '../../../domain/entities/document';
import { getSiteName, parseLectureUrl } from '../../../domain/lectureUrl';
import { MAX_TITLE_LENGTH, normalizeName } from '../../../domain/library/itemNames';
import type { DocumentStore } from '../../../stores/documentStore';

interface LectureFormSheetProps {
  documentStore: DocumentStore;
  /** The lecture to edit. Without it, the form adds one. */
  lecture?: LectureLink;
  onClose(): void;
}

export function LectureFormSheet({
  documentStore: { documentId, applyEdit },
  lecture,
  onClose,
}: LectureFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId, clock } = useServices();
  const [address, setAddress] = useState(lecture?.url ?? '');
  const [name, setName] = useState(lecture?.title ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedAddress = parseLectureUrl(address);
  const storedContent = { lectureLinks: lecture ? [lecture] : [] };

  function saveLecture(): void {
    setHasSubmitted(true);
    if ('problem' in parsedAddress) return;
    const { url } = parsedAddress;
    const identity = lecture ?? { id: createId(), documentId, createdAt: clock.getTime() };
    const savedLecture = { ...identity, url, title: normalizeName(name) || getSiteName(url) };
    applyEdit({ before: storedContent, after: { lectureLinks: [savedLecture] } });
    onClose();
  }

  function deleteLecture(): void {
    applyEdit({ before: storedContent, after: {} });
    onClose();
    showToast({
      message: t('lectures.deleted'),
      action: { label: t('common.undo'), onPress: () => applyEdit({ before: {}, after: storedContent }) },
    });
  }

  return (
    <FormSheet
      title={t(lecture ? 'lectures.editTitle' : 'lectures.add')}
      submitLabel={t('common.save')}
      hasUnsavedChanges={address !== (lecture?.url ?? '') || name !== (lecture?.title ?? '')}
      secondaryAction={lecture && <ActionButton variant="danger" label={t('common.delete')} onPress={deleteLecture} />}
      onSubmit={saveLecture}
      onClose={onClose}
    >
      <TextField
        autoFocus={!lecture}
        label={t('lectures.address')}
        placeholder="https://"
        value={address}
        errorMessage={
          hasSubmitted && 'problem' in parsedAddress ? t(`lectures.addressErrors.${parsedAddress.problem}`) : null
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setAddress}
        onSubmitEditing={saveLecture}
      />
      <TextField
        label={t('lectures.name')}
        value={name}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={saveLecture}
      />
    </FormSheet>
  );
}
