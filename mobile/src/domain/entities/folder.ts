import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const MAX_FOLDER_NAME_LENGTH = 60;

/** Every device uses this id for the "Past papers" folder, so that backup does not duplicate it. */
export const PAST_PAPERS_FOLDER_ID = '00000000-0000-4000-8000-000000000001';

export const folderSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  parentId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** When the folder was moved to Trash. */
  deletedAt: timestampSchema.nullable(),
});

export type Folder = z.infer<typeof folderSchema>;
