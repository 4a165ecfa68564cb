import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { LoadFailure } from '../../components/LoadFailure';
import { StatusMessage } from '../../components/StatusMessage';
import { useServices } from '../../contexts/ServicesContext';
import type { ReviewCard } from '../../domain/review/reviewQueue';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { loadCardContent } from '../../services/review/cardContent';
import { createThemedStyles } from '../../theme/appTheme';
import { spacing } from '../../theme/tokens';
import { CardSkeleton } from './CardSkeleton';
import { GradeButtons } from './GradeButtons';
import { RevealedAnswer } from './RevealedAnswer';
import { ScratchPane } from './ScratchPane';
import type { ReviewSession } from './useReviewSession';

/** One question on scratch paper, with a panel beside or below it that reveals the answer and takes a rating. */
export function CardView({ card, session }: { card: ReviewCard; session: ReviewSession }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const services = useServices();
  const { width, height } = useWindowDimensions();
  const [isRevealed, setIsRevealed] = useState(false);
  // The scratch page ignores a refetch, so it must not start from content that an earlier session cached.
  const viewId = useId();
  const query = useLocalQuery({
    queryKey: ['cardContent', card.id, viewId],
    queryFn: () => loadCardContent(services, card),
    dependsOn: ['page', 'omrSession'],
  });
  const content = query.data;

  if (query.isError) return <LoadFailure onRetry={query.refetch} />;
  if (content === undefined) return <CardSkeleton />;
  if (content === null) {
    return (
      <StatusMessage icon="file-hidden" title={t('review.deletedTitle')} message={t('review.deletedMessage')}>
        <ActionButton variant="primary" label={t('review.skip')} onPress={session.skipCard} />
      </StatusMessage>
    );
  }

  const isLandscape = width > height;
  return (
    <View style={[styles.card, isLandscape && styles.row]}>
      <ScratchPane question={content} />
      <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
        {isRevealed && <RevealedAnswer card={card} content={content} />}
        {!isRevealed && isLandscape && (
          <StatusMessage icon="draw" title={t('review.promptTitle')} message={t('review.promptMessage')} />
        )}
        {isRevealed ? (
          <GradeButtons schedule={card.schedule} disabled={session.isSaving} onSelect={session.submitGrade} />
        ) : (
          <View style={styles.actions}>
            <ActionButton label={t('review.skip')} onPress={session.skipCard} />
            <ActionButton
              variant="primary"
              icon="eye-outline"
              label={t('review.reveal')}
              onPress={() => setIsRevealed(true)}
              style={styles.revealButton}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { borderColor: colors.divider, backgroundColor: colors.background },
  sidePanel: { width: '34%', minWidth: 300, borderLeftWidth: 1 },
  bottomPanel: { maxHeight: '58%', borderTopWidth: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  revealButton: { flex: 1 },
}));
