import type { GrayscaleRaster } from '../pageText';
import { removeSideInk } from './inkNoise';
import { findInkRows, getInkThreshold, type InkRows } from './inkRows';
import { deskewRaster, estimateSkew } from './skew';

/** The ink of a page whose lines have been levelled. */
export interface PageInk {
  raster: GrayscaleRaster;
  /** The brightness below which a pixel is ink. */
  threshold: number;
  rows: InkRows;
  /** The slope that the lines had before they were levelled. */
  skew: number;
}

export function extractPageInk(sourceRaster: GrayscaleRaster): PageInk {
  const threshold = getInkThreshold(sourceRaster);
  const sourceRows = findInkRows(sourceRaster, threshold);
  const skew = estimateSkew(sourceRows, sourceRaster);
  const raster = skew === 0 ? sourceRaster : deskewRaster(sourceRaster, skew);
  const rows = skew === 0 ? sourceRows : findInkRows(raster, threshold);
  return { raster, threshold, rows: removeSideInk(rows, raster.width), skew };
}
