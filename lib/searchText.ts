import { toSingleLine } from '@/lib/validation/text';

/** Characters that Unicode does not decompose, and the final sigma that lower-casing produces. */
const REPLACEMENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '…': '...',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
};

/** Folds text as the server's `search.Normalize` does; validation-cases.json tests both. */
export function normalizeSearchText(text: string): string {
  // Upper-casing expands "ß" and ligatures, as Unicode case folding does.
  const folded = text
    .toUpperCase()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{Mn}\p{Cf}]/gu, '')
    .replace(/\p{Dash}/gu, '-')
    .normalize('NFC');
  return toSingleLine(
    Array.from(folded, (character) => REPLACEMENTS[character] ?? character).join(''),
  );
}
