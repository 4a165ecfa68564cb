import type { ThumbnailCache } from '../services/thumbnails/thumbnailCache';
import { createRequiredContext } from './createRequiredContext';

export const [ThumbnailCacheContext, useThumbnailCache] =
  createRequiredContext<ThumbnailCache>('ThumbnailCacheContext');
