import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { FormSheet } from '../../../components/FormSheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { showToast } from '../../../components/ToastHost';
import type { GradingKey } from '../../../domain/entities/omrSession';
import { createKeyCells, type KeyCell, listIncompleteNumbers, parseKeyCells } from '../../../domain/omr/keyGrid';
import { formatNumberList } from '../../../domain/omr/numberLists';
import type { KeyCandidate } from '../../../domain/omr/parseAnswerKey';
import type { SheetFormat } from '../../../domain/omr/sheetFormat';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { MAX_COLUMN_WIDTH_DP } from '../../../theme/tokens';
import { TileGrid } from '../TileGrid';
import { KeyCellInput } from './KeyCellInput';
import { KeyTextInput } from './KeyTextInput';

const NO_KEY: GradingKey = { answerKey: null, questionPoints: null };

interface KeyEditorSheetProps {
  format: SheetFormat;
  initialKey: GradingKey;
  /** The sheet closes after this. When it rejects, the sheet reports the error and keeps the key. */
  onSave(key: GradingKey): Promise<void> | void;
  onClose(): void;
}

export function KeyEditorSheet({ format, initialKey, onSave, onClose }: KeyEditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const [initialCells] = useState(() => createKeyCells(initialKey, format));
  const [cells, setCells] = useState(initialCells);
  const [hasPoints, setHasPoints] = useState(initialKey.questionPoints !== null);
  const [marksEmptyCells, setMarksEmptyCells] = useState(false);
  const saving = useMutation({
    mutationFn: async (key: GradingKey) => onSave(key),
    onSuccess: () => onClose(),
    onError: useErrorToast(),
  });

  const updateCell = useCallback((newCell: KeyCell) => {
    setCells((oldCells) => oldCells.map((cell) => (cell.questionNumber === newCell.questionNumber ? newCell : cell)));
  }, []);

  function showCandidate(candidate: KeyCandidate | null): void {
    const key = candidate ? { ...candidate, answerKey: candidate.acceptedAnswers } : NO_KEY;
    setCells(createKeyCells(key, format));
    setHasPoints(key.questionPoints !== null);
  }

  function saveKey(): void {
    const key = parseKeyCells(cells, format, hasPoints);
    if (key) return saving.mutate(key);
    setMarksEmptyCells(true);
    const numbers = formatNumberList(listIncompleteNumbers(cells, format, hasPoints));
    showToast({ tone: 'danger', message: t('omrKey.incomplete', { numbers }) });
  }

  return (
    <FormSheet
      title={t('omrKey.title')}
      maxWidth={MAX_COLUMN_WIDTH_DP}
      submitLabel={t('common.save')}
      hasUnsavedChanges={cells !== initialCells}
      isBusy={saving.isPending}
      secondaryAction={
        initialKey.answerKey && (
          <ActionButton variant="danger" label={t('omrKey.remove')} onPress={() => saving.mutate(NO_KEY)} />
        )
      }
      onSubmit={saveKey}
      onClose={onClose}
    >
      <KeyTextInput format={format} onRead={showCandidate} />
      <AppText variant="caption" color="tertiaryLabel">
        {t('omrKey.gridHint')}
      </AppText>
      <TileGrid>
        {cells.map((cell) => (
          <KeyCellInput
            key={cell.questionNumber}
            cell={cell}
            format={format}
            hasPoints={hasPoints}
            isRequired={marksEmptyCells}
            onChange={updateCell}
          />
        ))}
      </TileGrid>
      <RowGroup>
        <SwitchRow label={t('omrKey.hasPoints')} isOn={hasPoints} onChange={setHasPoints} />
      </RowGroup>
    </FormSheet>
  );
}
