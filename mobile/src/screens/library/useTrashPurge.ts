import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { purgeExpiredTrash } from '../../services/library/deletePermanently';

/** Purges expired Trash at launch, and on each return to the foreground, since a tablet can keep the app alive for weeks. */
export function useTrashPurge(): void {
  const services = useServices();
  useEffect(() => {
    const purgeTrash = (): void => void purgeExpiredTrash(services).catch(services.reportError);
    purgeTrash();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') purgeTrash();
    });
    return () => subscription.remove();
  }, [services]);
}
