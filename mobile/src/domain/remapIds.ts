/**
 * Returns a copy of `record` in which `id`, and every field whose name ends in `Id`, is replaced by its entry in
 * `newIds`. An id without an entry is kept, so references to records outside the copied set stay valid.
 */
export function remapIds<Item extends { id: string }>(record: Item, newIds: ReadonlyMap<string, string>): Item {
  const copy: Record<string, unknown> = { ...record };
  for (const [key, value] of Object.entries(record)) {
    if ((key === 'id' || key.endsWith('Id')) && newIds.has(value)) copy[key] = newIds.get(value);
  }
  return copy as Item;
}
