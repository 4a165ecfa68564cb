import { customType } from 'drizzle-orm/sqlite-core';

/** A BLOB column. drizzle's own `blob` needs Node's Buffer, which Hermes lacks. */
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });
