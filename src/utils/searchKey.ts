/** Drops case, spaces and punctuation, so that "f150" finds "F-150". */
export function buildSearchKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}
