import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ExternalFile, FileExchange } from '../fileExchange';

/** The generic type keeps a PDF without an extension selectable. */
const PICKER_MIME_TYPES = ['application/pdf', 'application/octet-stream'];

/** In the cache directory. It holds shared files under the names that their recipients see. */
const SHARED_FILES_DIRECTORY = 'shared';

async function copyContentUri(uri: string, destination: File): Promise<void> {
  await new File(uri).copy(destination);
  // `copy` transfers the size of the descriptor, which is 0 when the provider streams through a pipe.
  if (destination.size === 0) await copyAsync({ from: uri, to: destination.uri });
}

function createExternalFile(uri: string, name: string | null, byteCount: number | null): ExternalFile {
  // iOS hands over a copy in the app's inbox. Android hands over a content URI of the user's own file.
  const isCopy = Platform.OS === 'ios';
  return {
    name,
    byteCount,
    async saveTo(path) {
      const destination = new File(Paths.document, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      if (isCopy) await new File(uri).move(destination);
      else await copyContentUri(uri, destination);
    },
    releaseCopy() {
      if (!isCopy) return;
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}

/** An Android content URI can end in a row id, and expo-file-system does not expose the provider's display name. */
function findFileName(file: File): string | null {
  const name = file.name.split(/[/:]/).pop() ?? '';
  return Platform.OS === 'ios' || /\.pdf$/i.test(name) ? name : null;
}

function parseIncomingFile(url: string): ExternalFile | null {
  // On Android a file URL from another app could only name one of this app's private files.
  if (!url.startsWith(Platform.OS === 'ios' ? 'file://' : 'content://')) return null;
  const file = new File(url);
  return createExternalFile(url, findFileName(file), file.size || null);
}

export function createDeviceFileExchange(): FileExchange {
  let hasSharedFile = false;

  return {
    async pickFiles() {
      // With `copyToCacheDirectory`, Android copies every file on the main thread.
      const { assets } = await getDocumentAsync({
        type: PICKER_MIME_TYPES,
        multiple: true,
        copyToCacheDirectory: false,
      });
      return (assets ?? []).map(({ uri, name, size }) => createExternalFile(uri, name, size ?? null));
    },
    subscribeToIncomingFiles(listener) {
      function handleUrl(url: string | null): void {
        const file = url && parseIncomingFile(url);
        if (!file) return;
        // The native module keeps the last URL, which the next subscriber would import again.
        Linking.clearInitialURL();
        listener(file);
      }

      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      handleUrl(Linking.getLinkingURL());
      return () => subscription.remove();
    },
    async sharePdf(path, fileName) {
      const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY);
      // A recipient can read its file after the share sheet closes, so only earlier launches' files are deleted.
      if (!hasSharedFile && directory.exists) directory.delete();
      hasSharedFile = true;
      directory.create({ idempotent: true });
      const sharedFile = new File(directory, fileName);
      await new File(Paths.document, path).copy(sharedFile, { overwrite: true });
      await shareAsync(sharedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
    },
  };
}
