import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int();

export const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

/** An immutable file named by the SHA-256 of its content, relative to the document directory. */
export const storedFilePathSchema = z.string().regex(/^files\/[0-9a-f]{64}\.(pdf|png|jpg)$/);

/** A rectangle in 0–1 coordinates over the displayed page. */
export const rectSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
