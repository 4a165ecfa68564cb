import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import type { NoteTarget } from '../../../services/omr/clipWrongQuestions';
import { ProgressSheet } from '../ProgressSheet';
import type { PaperQuestions } from '../usePaperQuestions';
import { ClipProgressSheet } from './ClipProgressSheet';
import { NotePickerSheet } from './NotePickerSheet';
import { ScanPreviewSheet } from './ScanPreviewSheet';
import { SectionSheet } from './SectionSheet';

/** The steps from "Clip wrong questions" to the error note. A step that has nothing to ask is left out. */
export function ClipFlow({ paper, onClose }: { paper: PaperQuestions; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [target, setTarget] = useState<NoteTarget | null>(null);
  const [areNumbersCorrect, setAreNumbersCorrect] = useState<boolean | null>(null);
  const { sheetQuestions } = paper;
  const title = t('omrResult.clip.action');

  if (!target) return <NotePickerSheet onSelect={setTarget} onClose={onClose} />;
  if (paper.hasFailed) {
    return (
      <ConfirmationSheet
        title={title}
        message={t('omrResult.clip.findFailed')}
        confirmLabel={t('common.retry')}
        onConfirm={paper.retryAnalysis}
        onClose={onClose}
      />
    );
  }
  if (!sheetQuestions) {
    return (
      <ProgressSheet title={title} message={t('omrResult.clip.finding')} fraction={paper.progress} onCancel={onClose} />
    );
  }
  if (sheetQuestions.needsSectionChoice) return <SectionSheet paper={paper} onClose={onClose} />;
  if (sheetQuestions.isInferred && areNumbersCorrect === null) {
    return <ScanPreviewSheet paper={paper} onDecide={setAreNumbersCorrect} onClose={onClose} />;
  }
  const trustedQuestions =
    areNumbersCorrect === false ? { ...sheetQuestions, questionsByNumber: new Map() } : sheetQuestions;
  return <ClipProgressSheet target={target} sheetQuestions={trustedQuestions} onClose={onClose} />;
}
