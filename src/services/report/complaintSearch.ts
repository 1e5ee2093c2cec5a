const EXCERPT_LENGTH = 145;
/** A text only a little longer than an excerpt is shown whole. */
const MAX_WHOLE_LENGTH = 200;
/** How much text an excerpt keeps before a search match. */
const MATCH_CONTEXT_LENGTH = 50;

/** Collapses whitespace, as the API does. It refuses tabs and line breaks, which a paste can add. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function findMatchIndex(text: string, search: string): number {
  return search ? text.toLowerCase().indexOf(search.toLowerCase()) : -1;
}

/** A few lines of `text`, cut between words, that include the first match of `search`. */
export function buildExcerpt(text: string, search: string): string {
  if (text.length <= MAX_WHOLE_LENGTH) return text;
  const matchIndex = findMatchIndex(text, search);
  const matchEnd = matchIndex === -1 ? 0 : matchIndex + search.length;
  const start =
    matchEnd > EXCERPT_LENGTH ? text.lastIndexOf(' ', matchIndex - MATCH_CONTEXT_LENGTH) + 1 : 0;
  const end = text.indexOf(' ', Math.max(start + EXCERPT_LENGTH, matchEnd));
  return `${start > 0 ? '…' : ''}${end === -1 ? text.slice(start) : `${text.slice(start, end)}…`}`;
}

/** Splits `text` into the parts before, of and after the first match of `search`. */
export function splitAtMatch(text: string, search: string): [string, string, string] {
  const start = findMatchIndex(text, search);
  if (start === -1) return [text, '', ''];
  const end = start + search.length;
  return [text.slice(0, start), text.slice(start, end), text.slice(end)];
}
