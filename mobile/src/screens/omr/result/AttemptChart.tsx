import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../contexts/ServicesContext';
import { listOmrSessions } from '../../../db/repositories/omrSessionRepository';
import type { OmrSession } from '../../../domain/entities/omrSession';
import { selectChartAttempts } from '../../../domain/omr/attempts';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { formatDayWithoutYear } from '../../../i18n/formatters';
import { createThemedStyles } from '../../../theme/appTheme';
import { radius, spacing } from '../../../theme/tokens';

const BAR_HEIGHT_PER_POINT_DP = 1.4;

/** The scores at this paper, once there are two. A bar opens its attempt. */
export function AttemptChart({ session }: { session: OmrSession }): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const { database } = useServices();
  const navigation = useNavigation();
  const documentId = session.documentId ?? undefined;
  const { data: sessions = [] } = useLocalQuery({
    queryKey: ['omrSessions', documentId],
    queryFn: () => listOmrSessions(database, documentId),
    dependsOn: ['omrSession'],
  });
  const attempts = selectChartAttempts(sessions, session);
  if (attempts.length < 2) return null;

  return (
    <Panel role="group" aria-label={t('omrResult.attempts')} style={styles.card}>
      <AppText variant="overline" color="tertiaryLabel">
        {t('omrResult.attempts')}
      </AppText>
      <View style={styles.columns}>
        {attempts.map(({ id, score, startedAt }) => (
          <Touchable key={id} onPress={() => navigation.navigate('OmrResult', { sessionId: id })} style={styles.column}>
            <AppText isCentered variant="bodyStrong">
              {score}
            </AppText>
            <View
              style={[styles.bar, id === session.id && styles.currentBar, { height: score * BAR_HEIGHT_PER_POINT_DP }]}
            />
            <AppText isCentered variant="caption" color="tertiaryLabel" numberOfLines={1} adjustsFontSizeToFit>
              {formatDayWithoutYear(startedAt, i18n)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around', gap: spacing.sm },
  column: { flex: 1, maxWidth: 72, gap: spacing.xs },
  bar: { minHeight: spacing.xs, borderRadius: radius.sm, backgroundColor: colors.divider },
  currentBar: { backgroundColor: colors.label },
}));
