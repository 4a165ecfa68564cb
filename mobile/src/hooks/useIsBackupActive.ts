import { useSetting } from '../contexts/SettingsContext';
import { useAccount } from './useAccount';

export function useIsBackupActive(): boolean {
  const isBackupOn = useSetting((settings) => settings.backupOn);
  const account = useAccount();
  return isBackupOn && Boolean(account);
}
