import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { formatNumberList } from '../../../domain/omr/numberLists';
import { describeSectionChoice, getSectionKey } from '../../../services/omr/findSheetQuestions';
import type { QuestionSection } from '../../../services/questions/questionFinder';
import { QuestionPreview } from '../QuestionPreview';
import { useSession, useSessionChange } from '../SessionContext';
import type { PaperQuestions } from '../usePaperQuestions';

interface SectionSheetProps {
  paper: PaperQuestions;
  onChosen?(): void;
  onClose(): void;
}

/** Asks which elective or chapter the sheet answers, and saves the choice. */
export function SectionSheet({ paper, onChosen, onClose }: SectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const applyChange = useSessionChange();
  const session = useSession();
  const sections = paper.sheetQuestions?.sectionChoices ?? [];

  function renderSection(section: QuestionSection, index: number): ReactNode {
    const sectionKey = getSectionKey(section);
    const location = paper.locateQuestion(section.questions[0]);
    if (!location) return null;
    const numbers = formatNumberList(section.questions.map((question) => question.questionNumber));
    return (
      <ListRow
        key={sectionKey}
        role="radio"
        aria-checked={sectionKey === session.sectionKey}
        icon={sectionKey === session.sectionKey ? 'radiobox-marked' : 'radiobox-blank'}
        label={section.title ?? t('omrResult.clip.section', { position: index + 1 })}
        description={t('omrResult.clip.sectionDetails', { numbers, pageNumber: location.page.index + 1 })}
        accessory={
          <View style={styles.preview}>
            <QuestionPreview {...location} />
          </View>
        }
        onPress={() => {
          // Saving the current section again would discard the locations of its manual clips.
          if (sectionKey !== session.sectionKey) {
            applyChange({ kind: 'setReferences', fields: describeSectionChoice(sections, section, session) });
          }
          onChosen?.();
        }}
      />
    );
  }

  return (
    <Sheet title={t('omrResult.clip.sectionTitle')} maxWidth={600} onClose={onClose}>
      <AppText color="secondaryLabel">{t('omrResult.clip.sectionNotice')}</AppText>
      <RowGroup>{sections.map(renderSection)}</RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: '32%' },
});
