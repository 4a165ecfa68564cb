import { isPdfError } from '../../domain/pdfError';
import type { PdfRequestOptions } from '../../pdf/pdfClient';
import { savePassword } from '../../pdf/pdfPasswords';
import type { Services } from '../services';

/** Returns whether the file needs a password other than `options.password` or, without that, the stored one. */
export async function isPdfLocked(
  { pdfClient }: Pick<Services, 'pdfClient'>,
  filePath: string,
  options?: PdfRequestOptions,
): Promise<boolean> {
  try {
    await pdfClient.getFileInfo(filePath, options);
    return false;
  } catch (error) {
    if (isPdfError(error, 'passwordRequired')) return true;
    throw error;
  }
}

/** Returns the form of `typedPassword` that opens the file, or null. A pasted password often has stray spaces. */
export async function findAcceptedPassword(
  services: Pick<Services, 'pdfClient'>,
  filePath: string,
  typedPassword: string,
  signal?: AbortSignal,
): Promise<string | null> {
  for (const password of new Set([typedPassword, typedPassword.trim().normalize('NFC')])) {
    if (!(await isPdfLocked(services, filePath, { password, signal }))) return password;
  }
  return null;
}

/** Saves the password of a stored file on this device, and returns false when it is incorrect. */
export async function unlockPdf(
  services: Pick<Services, 'pdfClient' | 'secureStorage' | 'events'>,
  filePath: string,
  typedPassword: string,
): Promise<boolean> {
  const password = await findAcceptedPassword(services, filePath, typedPassword);
  if (password === null) return false;
  await savePassword(services.secureStorage, filePath, password);
  services.events.emit('fileUnlocked', { filePath });
  services.events.emit('recordsChanged', ['thumbnail']);
  return true;
}
