import { z } from 'zod';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** A whole code within pasted text, with an optional separator between its halves. */
const PASTED_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the address trimmed, lowercased and without full-width characters, or null when it is invalid. */
export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text.normalize('NFKC').trim().toLowerCase()).data ?? null;
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Returns the code after an edit of the field. A pasted code, or a digit typed after a full one, replaces it. */
export function parseCodeInput(fieldText: string, previousCode: string): string {
  const text = fieldText.normalize('NFKC');
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = PASTED_CODE_PATTERN.exec(insertedText)?.[0];
  if (pastedCode) return extractDigits(pastedCode);
  return extractDigits(previousCode.length === CODE_LENGTH ? insertedText : text);
}
