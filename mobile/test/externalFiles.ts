import type { ExternalFile } from '../src/platform/fileExchange';
import type { Services } from '../src/services/services';

export function createExternalFile(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  name: string | null,
  bytes: Uint8Array,
) {
  return {
    name,
    byteCount: bytes.length,
    saveTo: jest.fn((path: string) => fileStorage.writeBytes(path, bytes)),
    releaseCopy: jest.fn(),
  } satisfies ExternalFile;
}
