import type { SecureStorage } from '../platform/secureStorage';

/** A stored file is named by its SHA-256, so every document that shows the file shares one password. */
function getPasswordKey(filePath: string): string {
  return `pdfPassword.${filePath.slice(filePath.lastIndexOf('/') + 1)}`;
}

export function findPassword(secureStorage: SecureStorage, filePath: string): Promise<string | null> {
  return secureStorage.getItem(getPasswordKey(filePath));
}

export function savePassword(secureStorage: SecureStorage, filePath: string, password: string): Promise<void> {
  return secureStorage.setItem(getPasswordKey(filePath), password);
}

export function deletePassword(secureStorage: SecureStorage, filePath: string): Promise<void> {
  return secureStorage.deleteItem(getPasswordKey(filePath));
}
