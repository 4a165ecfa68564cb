import type { z } from 'zod';
import { bookmarkSchema } from './entities/annotation';
import { clipSchema } from './entities/clip';
import { lectureLinkSchema, outlineEntrySchema } from './entities/document';
import { linkSchema } from './entities/link';
import { maskSchema } from './entities/mask';
import { memoSchema } from './entities/memo';
import { strokeSchema } from './entities/stroke';

/** Records that belong to a page. Editing, undo, merge and backup handle every kind that is listed here. */
export const annotationSchemas = {
  strokes: strokeSchema,
  memos: memoSchema,
  clips: clipSchema,
  links: linkSchema,
  masks: maskSchema,
  bookmarks: bookmarkSchema,
};

/** Records that belong to a document as a whole. */
export const attachmentSchemas = {
  outlineEntries: outlineEntrySchema,
  lectureLinks: lectureLinkSchema,
};

export type AnnotationKind = keyof typeof annotationSchemas;
export type AttachmentKind = keyof typeof attachmentSchemas;

export const ANNOTATION_KINDS = Object.keys(annotationSchemas) as AnnotationKind[];
export const ATTACHMENT_KINDS = Object.keys(attachmentSchemas) as AttachmentKind[];

export type Annotations = { [Kind in AnnotationKind]: readonly z.infer<(typeof annotationSchemas)[Kind]>[] };
export type Attachments = { [Kind in AttachmentKind]: readonly z.infer<(typeof attachmentSchemas)[Kind]>[] };

export type AnyAnnotation = Annotations[AnnotationKind][number];

/** Builds an `Annotations` object. `getRecords` must return records of the kind that it is given. */
export function buildAnnotations(getRecords: (kind: AnnotationKind) => readonly AnyAnnotation[]): Annotations {
  return Object.fromEntries(ANNOTATION_KINDS.map((kind) => [kind, getRecords(kind)])) as Annotations;
}

export const NO_ANNOTATIONS = buildAnnotations(() => []);

export function flattenAnnotations(annotations: Partial<Annotations>): AnyAnnotation[] {
  return ANNOTATION_KINDS.flatMap((kind): readonly AnyAnnotation[] => annotations[kind] ?? []);
}
