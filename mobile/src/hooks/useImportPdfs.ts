import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../contexts/PlatformContext';
import { useServices } from '../contexts/ServicesContext';
import { useErrorToast } from './useErrorToast';

/** Returns a function that opens the file picker. `ImportHost` imports the chosen files into `folderId`. */
export function useImportPdfs(): (folderId: string | null) => void {
  const { fileExchange } = usePlatform();
  const { events } = useServices();
  const showError = useErrorToast();
  const picker = useMutation({
    mutationFn: async (folderId: string | null) =>
      events.emit('filesPicked', { files: await fileExchange.pickFiles(), folderId }),
    onError: showError,
  });
  return (folderId) => {
    // The native picker throws when it is opened twice, as a double tap would do.
    if (!picker.isPending) picker.mutate(folderId);
  };
}
