import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type MenuItem, MenuSheet } from '../../../components/MenuSheet';
import { useServices } from '../../../contexts/ServicesContext';
import type { GradingKey } from '../../../domain/entities/omrSession';
import { correctClipAnswers } from '../../../services/omr/correctClipAnswers';
import { ClipFlow } from '../clipping/ClipFlow';
import { SectionSheet } from '../clipping/SectionSheet';
import { DeleteSessionSheet } from '../DeleteSessionSheet';
import { KeyEditorSheet } from '../key/KeyEditorSheet';
import { useSession, useSessionStore } from '../SessionContext';
import type { PaperQuestions } from '../usePaperQuestions';
import { ExplanationPicker } from './ExplanationPicker';

export type ResultDialog = 'menu' | 'key' | 'section' | 'clip' | 'explanations' | 'delete';

interface ResultDialogsProps {
  dialog: ResultDialog;
  paper: PaperQuestions;
  onChange(dialog: ResultDialog | null): void;
}

export function ResultDialogs({ dialog, paper, onChange }: ResultDialogsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const session = useSession();
  const { applyChange } = useSessionStore();
  const closeDialog = (): void => onChange(null);

  function listMenuItems(): MenuItem[] {
    const items: (MenuItem | false)[] = [
      {
        icon: 'dots-grid',
        label: t('omrResult.viewSheet'),
        onPress: () => navigation.navigate('OmrSheet', { sessionId: session.id }),
      },
      {
        icon: 'key-outline',
        label: t(session.answerKey ? 'omrKey.edit' : 'omrKey.add'),
        onPress: () => onChange('key'),
      },
      session.documentId !== null && {
        icon: 'view-split-vertical',
        label: t('omrResult.chooseExplanations'),
        disabled: paper.isPaperDeleted,
        onPress: () => onChange('explanations'),
      },
      Boolean(paper.sheetQuestions?.sectionChoices.length) && {
        icon: 'format-list-numbered',
        label: t('omrResult.clip.chooseSection'),
        onPress: () => onChange('section'),
      },
      {
        icon: 'trash-can-outline',
        label: t('omr.deletion.action'),
        isDestructive: true,
        onPress: () => onChange('delete'),
      },
    ];
    return items.filter((item) => item !== false);
  }

  async function saveKey(key: GradingKey): Promise<void> {
    // The clips go first, so that a retry after a failure still has the previous key to compare them with.
    await correctClipAnswers(services, session, key.answerKey);
    await applyChange({ kind: 'setKey', key });
  }

  switch (dialog) {
    case 'menu':
      return <MenuSheet title={session.title} items={listMenuItems()} onClose={closeDialog} />;
    case 'key':
      return <KeyEditorSheet format={session} initialKey={session} onSave={saveKey} onClose={closeDialog} />;
    case 'section':
      return <SectionSheet paper={paper} onChosen={closeDialog} onClose={closeDialog} />;
    case 'clip':
      return <ClipFlow paper={paper} onClose={closeDialog} />;
    case 'explanations':
      return <ExplanationPicker onClose={closeDialog} />;
    case 'delete':
      return <DeleteSessionSheet session={session} onDeleted={navigation.goBack} onClose={closeDialog} />;
  }
}
