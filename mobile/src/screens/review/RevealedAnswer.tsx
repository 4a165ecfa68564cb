import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { getClipPosition } from '../../domain/clips/clipPosition';
import type { ReviewCard } from '../../domain/review/reviewQueue';
import type { CardContent } from '../../services/review/cardContent';
import { spacing } from '../../theme/tokens';
import { AnswerEditorSheet } from './AnswerEditorSheet';
import { SolutionImage } from './SolutionImage';

export function RevealedAnswer({ card, content }: { card: ReviewCard; content: CardContent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { clip, answer, solutions } = content;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Panel isEmphasized style={[styles.row, styles.answerPanel]}>
        <View accessible style={styles.fill}>
          <AppText variant="overline" color="tertiaryLabel">
            {t('review.answer')}
          </AppText>
          {answer === null ? (
            <AppText color="secondaryLabel">{t('review.noAnswer')}</AppText>
          ) : (
            <AppText variant="title" style={styles.answer}>
              {answer}
            </AppText>
          )}
        </View>
        {answer === null ? (
          <ActionButton label={t('review.addAnswer')} onPress={() => setIsEditing(true)} />
        ) : (
          <IconButton icon="pencil-outline" label={t('review.editAnswer')} onPress={() => setIsEditing(true)} />
        )}
      </Panel>
      <View style={styles.row}>
        <AppText role="heading" variant="bodyStrong" style={styles.fill}>
          {t('review.solution')}
        </AppText>
        <ActionButton
          variant="plain"
          icon="notebook-outline"
          label={t('review.openNote')}
          onPress={() => navigation.navigate('Reader', { documentId: card.noteId, ...getClipPosition(clip) })}
        />
      </View>
      {solutions.length === 0 && <AppText color="tertiaryLabel">{t('review.noSolution')}</AppText>}
      {solutions.map((solution) => (
        <SolutionImage key={solution.page.id} solution={solution} />
      ))}
      {isEditing && <AnswerEditorSheet card={card} initialAnswer={answer ?? ''} onClose={() => setIsEditing(false)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  answerPanel: { padding: spacing.md, paddingLeft: spacing.lg },
  answer: { fontSize: 24, lineHeight: 32 },
  fill: { flex: 1 },
});
