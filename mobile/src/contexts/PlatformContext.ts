import type { AppPlatform } from '../platform/appPlatform';
import { createRequiredContext } from './createRequiredContext';

export const [PlatformContext, usePlatform] = createRequiredContext<AppPlatform>('PlatformContext');
