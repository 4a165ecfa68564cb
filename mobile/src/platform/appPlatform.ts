import type { FileStorage } from './fileStorage';
import type { SecureStorage } from './secureStorage';

/** The capabilities that need native code. The entry point passes an implementation to `App`. */
export interface AppPlatform {
  fileStorage: FileStorage;
  secureStorage: SecureStorage;
}
