import { z } from 'zod';
import { idSchema, storedFilePathSchema, timestampSchema } from './fields';

export const MAX_PAGE_COUNT = 5000;

export const DOCUMENT_KINDS = ['pdf', 'note', 'merged', 'pastPaper'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** The fields of a document that are the same on every device. */
export const documentMetadataSchema = z.object({
  folderId: idSchema.nullable(),
  title: z.string().min(1),
  kind: z.enum(DOCUMENT_KINDS),
  /** The imported PDF; null for a note. Each page names the file that it displays. */
  filePath: storedFilePathSchema.nullable(),
  sourcePaperId: z.string().nullable(),
  /** The document that this one is a conflict copy of. */
  conflictSourceId: idSchema.nullable(),
  createdAt: timestampSchema,
  /** When the document was moved to Trash. */
  deletedAt: timestampSchema.nullable(),
});

export type DocumentMetadata = z.infer<typeof documentMetadataSchema>;

export interface ReadingPosition {
  pageId: string;
  /** The fraction of the page's height that is above the viewport. */
  offsetY: number;
}

export interface Document extends DocumentMetadata {
  id: string;
  pageCount: number;
  updatedAt: number;
  thumbPath: string | null;
  lastOpenedAt: number | null;
  readingPosition: ReadingPosition | null;
}

export const outlineEntrySchema = z.object({
  id: idSchema,
  documentId: idSchema,
  /** An entry whose page has been deleted is hidden. */
  targetPageId: idSchema,
  title: z.string(),
  depth: z.number().int().min(0),
  /** Orders the entries that share a target page. */
  sortOrder: z.number().int(),
});

export type OutlineEntry = z.infer<typeof outlineEntrySchema>;

export const lectureLinkSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  title: z.string(),
  url: z.string().startsWith('https://'),
  createdAt: timestampSchema,
});

export type LectureLink = z.infer<typeof lectureLinkSchema>;
