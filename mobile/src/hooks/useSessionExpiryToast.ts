import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';

/** Tells the user, on any screen, that the server ended their session. */
export function useSessionExpiryToast(): void {
  const { t } = useTranslation();
  const { events } = useServices();
  useEffect(() => {
    const showExpiryToast = (): void => showToast({ tone: 'warning', message: t('account.errors.sessionExpired') });
    events.on('sessionExpired', showExpiryToast);
    return () => events.off('sessionExpired', showExpiryToast);
  }, [events, t]);
}
