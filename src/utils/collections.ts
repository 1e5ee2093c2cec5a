/** Keeps one item for each id, in the position of its first occurrence. */
export function deduplicateById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function findOldestDate(isoDates: string[]): string | null {
  return [...isoDates].sort((first, second) => Date.parse(first) - Date.parse(second))[0] ?? null;
}
