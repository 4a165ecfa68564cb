import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';

/** Tells the user, on any screen, that backup has kept an older version as a conflict copy. */
export function useConflictToast(): void {
  const { t } = useTranslation();
  const { events } = useServices();
  useEffect(() => {
    function showConflictToast({ title }: { title: string }): void {
      showToast({ tone: 'warning', message: t('backup.conflict.toast', { title }) });
    }
    events.on('conflictCopyReceived', showConflictToast);
    return () => events.off('conflictCopyReceived', showConflictToast);
  }, [events, t]);
}
