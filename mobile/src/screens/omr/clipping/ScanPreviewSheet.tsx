import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/Sheet';
import { listWrongQuestionNumbers } from '../../../domain/omr/grading';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { MAX_COLUMN_WIDTH_DP, spacing } from '../../../theme/tokens';
import { QuestionPreview } from '../QuestionPreview';
import { useSession } from '../SessionContext';
import type { PaperQuestions } from '../usePaperQuestions';

interface ScanPreviewSheetProps {
  paper: PaperQuestions;
  onDecide(areNumbersCorrect: boolean): void;
  onClose(): void;
}

/** Shows each wrong question under its inferred number, for the student to compare with the printed one. */
export function ScanPreviewSheet({ paper, onDecide, onClose }: ScanPreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const session = useSession();
  const actions = (
    <>
      <ActionButton label={t('omrResult.clip.previewReject')} onPress={() => onDecide(false)} />
      <ActionButton variant="primary" label={t('omrResult.clip.previewConfirm')} onPress={() => onDecide(true)} />
    </>
  );
  return (
    <Sheet
      title={t('omrResult.clip.previewTitle')}
      maxWidth={MAX_COLUMN_WIDTH_DP}
      isScrollable={false}
      actions={actions}
      onClose={onClose}
    >
      <AppText color="secondaryLabel">{t('omrResult.clip.previewMessage')}</AppText>
      <View style={styles.list}>
        <FlashList
          data={listWrongQuestionNumbers(session)}
          numColumns={isCompact ? 1 : 3}
          keyExtractor={String}
          renderItem={({ item: questionNumber }) => {
            const location = paper.locateQuestion(paper.sheetQuestions?.questionsByNumber.get(questionNumber));
            return (
              <View style={styles.item}>
                <AppText variant="captionStrong">{t('omr.question', { questionNumber })}</AppText>
                {location && <QuestionPreview {...location} />}
              </View>
            );
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { height: 400, flexShrink: 1, marginHorizontal: -spacing.xs },
  item: { gap: spacing.xs, padding: spacing.xs },
});
