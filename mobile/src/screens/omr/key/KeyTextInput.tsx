import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { RowGroup } from '../../../components/RowGroup';
import { TextField } from '../../../components/TextField';
import { formatNumberList } from '../../../domain/omr/numberLists';
import {
  isExactMatch,
  type KeyCandidate,
  MAX_KEY_TEXT_LENGTH,
  parseAnswerKey,
  type ParsedKey,
} from '../../../domain/omr/parseAnswerKey';
import { listQuestionNumbers, type SheetFormat } from '../../../domain/omr/sheetFormat';
import { spacing } from '../../../theme/tokens';

const MAX_QUOTED_LINE_COUNT = 3;
const MAX_QUOTED_ANSWER_COUNT = 3;

interface KeyTextInputProps {
  format: SheetFormat;
  /** Receives null while the text is unreadable, or ambiguous and the student has not chosen. */
  onRead(candidate: KeyCandidate | null): void;
}

function formatLayout({ columns }: KeyCandidate, t: TFunction): string {
  if (columns.length === 1) return t('omrKey.answerList');
  return columns.map((column) => t(`omrKey.columns.${column}`)).join(', ');
}

function formatVariant({ tablePosition, electivePosition }: KeyCandidate, t: TFunction): string {
  const parts = [
    tablePosition && t('omrKey.table', { position: tablePosition }),
    electivePosition && t('omrKey.elective', { position: electivePosition }),
  ];
  return parts.filter(Boolean).join(' · ');
}

function formatLastAnswers({ acceptedAnswers }: KeyCandidate): string {
  return `… ${acceptedAnswers.flat().slice(-MAX_QUOTED_ANSWER_COUNT).join(', ')}`;
}

function CandidateSummary({ candidate, format }: { candidate: KeyCandidate; format: SheetFormat }): ReactNode {
  const { t } = useTranslation();
  const isComplete = isExactMatch(candidate);
  const countMessage = t(isComplete ? 'omrKey.complete' : 'omrKey.mismatch', {
    count: candidate.answerCount,
    questionCount: format.questionCount,
    numbers: formatNumberList(listQuestionNumbers(format)),
  });
  const layoutMessage = t('omrKey.layout', { layout: formatLayout(candidate, t) });
  return <NoticeBanner tone={isComplete ? 'success' : 'warning'} message={`${countMessage} ${layoutMessage}`} />;
}

/** The field for a typed or pasted key, with an account of how its text was read. */
export function KeyTextInput({ format, onRead }: KeyTextInputProps): ReactNode {
  const { t } = useTranslation();
  const [parsedKey, setParsedKey] = useState<ParsedKey | null>(null);
  const [chosenCandidate, setChosenCandidate] = useState<KeyCandidate | null>(null);
  const { candidates = [], skippedLines = [], error } = parsedKey ?? {};

  function chooseCandidate(candidate: KeyCandidate | null = null): void {
    setChosenCandidate(candidate);
    onRead(candidate);
  }

  function readText(text: string): void {
    const newKey = text.trim() === '' ? null : parseAnswerKey(text, format);
    setParsedKey(newKey);
    chooseCandidate(newKey?.candidates.length === 1 ? newKey.candidates[0] : null);
  }

  return (
    <View style={styles.container}>
      <TextField
        multiline
        numberOfLines={4}
        label={t('omrKey.input')}
        placeholder={t('omrKey.placeholder')}
        errorMessage={error && t(`omrKey.errors.${error.code}`, error)}
        maxLength={MAX_KEY_TEXT_LENGTH}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onChangeText={readText}
      />
      {candidates.length > 1 && (
        <>
          <NoticeBanner tone={chosenCandidate ? 'neutral' : 'warning'} message={t('omrKey.ambiguous')} />
          <RowGroup>
            {candidates.map((candidate, index) => (
              <ListRow
                key={index}
                role="radio"
                aria-checked={candidate === chosenCandidate}
                icon={candidate === chosenCandidate ? 'radiobox-marked' : 'radiobox-blank'}
                label={formatVariant(candidate, t) || formatLayout(candidate, t)}
                value={formatLastAnswers(candidate)}
                accessory={null}
                onPress={() => chooseCandidate(candidate)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {chosenCandidate && <CandidateSummary candidate={chosenCandidate} format={format} />}
      {skippedLines.length > 0 && (
        <NoticeBanner
          message={t('omrKey.skipped', { lines: skippedLines.slice(-MAX_QUOTED_LINE_COUNT).join(' / ') })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
