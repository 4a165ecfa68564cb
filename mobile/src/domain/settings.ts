import { z } from 'zod';
import { toolOptionsSchema } from './tools/toolOptions';

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const PAGE_LAYOUTS = [1, 2, 4] as const;
export type PageLayout = (typeof PAGE_LAYOUTS)[number];

export const GESTURE_SENSITIVITIES = ['off', 'low', 'medium', 'high'] as const;
export type GestureSensitivity = (typeof GESTURE_SENSITIVITIES)[number];

export const LIBRARY_SORT_ORDERS = ['lastOpened', 'lastModified', 'name'] as const;
export type LibrarySortOrder = (typeof LIBRARY_SORT_ORDERS)[number];

/** A missing or invalid stored value takes its default. */
export const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  appearance: z.enum(APPEARANCES).catch('system'),
  defaultLayout: z.literal(PAGE_LAYOUTS).catch(1),
  focusMode: z.boolean().catch(false),
  gestureSensitivity: z.enum(GESTURE_SENSITIVITIES).catch('medium'),
  /** The user's choice of whether a finger draws; null until they make one. */
  fingerDrawingOverride: z.boolean().nullable().catch(null),
  hasDetectedStylus: z.boolean().catch(false),
  toolOptions: toolOptionsSchema.catch(() => toolOptionsSchema.parse({})),
  librarySortOrder: z.enum(LIBRARY_SORT_ORDERS).catch('lastOpened'),
  /** The note that last received a clip. */
  lastClipNoteId: z.string().nullable().catch(null),
  backupOn: z.boolean().catch(false),
  lastSyncAt: z.number().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A finger draws until a stylus is detected, unless the user has chosen otherwise. */
export function isFingerDrawingEnabled(settings: Settings): boolean {
  return settings.fingerDrawingOverride ?? !settings.hasDetectedStylus;
}
