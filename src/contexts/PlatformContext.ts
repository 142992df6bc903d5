import type { Platform } from '../types/platform';
import { createRequiredContext } from './createRequiredContext';

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('PlatformContext');
