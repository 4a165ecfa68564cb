import { decode, encode } from '@msgpack/msgpack';
import { z } from 'zod';
import { type Annotations, annotationSchemas, type Attachments, buildAnnotations } from '../documentContent';
import { lectureLinkSchema, MAX_PAGE_COUNT, outlineEntrySchema } from '../entities/document';
import { idSchema } from '../entities/fields';
import { type Page, pageSchema } from '../entities/page';

/** Everything in a document except its metadata, annotations and files. */
export interface DocumentStructure extends Attachments {
  documentId: string;
  pages: readonly Page[];
}

const structureSchema = z
  .object({
    documentId: idSchema,
    pages: z.array(pageSchema).min(1).max(MAX_PAGE_COUNT),
    outlineEntries: z.array(outlineEntrySchema),
    lectureLinks: z.array(lectureLinkSchema),
  })
  .refine(({ pages }) => pages.every((page, index) => page.index === index), 'page indexes must be consecutive')
  .refine(
    ({ documentId, pages, outlineEntries, lectureLinks }) =>
      [...pages, ...outlineEntries, ...lectureLinks].every((record) => record.documentId === documentId),
    'every record must belong to documentId',
  );

const annotationListsSchema = z.record(z.string(), z.array(z.looseObject({})));

/** Sorted keys make equal content encode to equal bytes on every device. */
function encodeCanonically(value: unknown): Uint8Array {
  return encode(value, { sortKeys: true });
}

export function encodeStructure(structure: DocumentStructure): Uint8Array {
  return encodeCanonically(structure);
}

export function decodeStructure(bytes: Uint8Array): DocumentStructure {
  return structureSchema.parse(decode(bytes));
}

/** Encodes one page's annotations without `pageId`, which the manifest entry's name already holds. */
export function encodeAnnotations(annotations: Annotations): Uint8Array {
  const lists = Object.entries(annotations)
    .filter(([, records]) => records.length > 0)
    .map(([kind, records]) => [kind, records.map(({ pageId, ...fields }) => fields)]);
  return encodeCanonically(Object.fromEntries(lists));
}

export function decodeAnnotations(bytes: Uint8Array, pageId: string): Annotations {
  const lists = annotationListsSchema.parse(decode(bytes));
  return buildAnnotations((kind) =>
    (lists[kind] ?? []).map((fields) => annotationSchemas[kind].parse({ ...fields, pageId })),
  );
}
