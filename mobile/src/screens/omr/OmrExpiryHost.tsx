import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../contexts/ServicesContext';
import type { OmrSession } from '../../domain/entities/omrSession';
import { startExpiryScheduler } from '../../services/omr/expiryScheduler';
import { locateSheetQuestions } from '../../services/omr/locateSheetQuestions';

/** Submits timed sheets when their time is up, whichever screen is open, and tells the user. */
export function OmrExpiryHost(): null {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();

  const handleExpiry = useEffectEvent(({ id, title }: OmrSession) => {
    const action = { label: t('omr.seeResult'), onPress: () => navigation.navigate('OmrResult', { sessionId: id }) };
    showToast({ tone: 'warning', message: t('omr.expired', { title }), action });
    // The misses must reach the review cards even when the result is never opened.
    locateSheetQuestions(services, id).catch(services.reportError);
  });

  useEffect(() => {
    const scheduler = startExpiryScheduler(services, (session) => handleExpiry(session));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void scheduler.checkDeadlines();
    });
    return () => {
      subscription.remove();
      scheduler.stop();
    };
  }, [services]);

  return null;
}
