/** Returns the ISBN without separators, or null when its form or checksum is wrong. */
export function parseIsbn(input: string): string | null {
  const isbn = input.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
  return isIsbn10(isbn) || isIsbn13(isbn) ? isbn : null;
}

/** `isbn` is valid and has no separators. */
export function toIsbn13(isbn: string): string {
  if (isbn.length === 13) {
    return isbn;
  }
  const digits = `978${isbn.slice(0, 9)}`;
  return `${digits}${(10 - (sumWeightedDigits(digits, getIsbn13Weight) % 10)) % 10}`;
}

function getIsbn13Weight(index: number): number {
  return index % 2 === 0 ? 1 : 3;
}

function isIsbn10(isbn: string): boolean {
  return /^\d{9}[\dX]$/.test(isbn) && sumWeightedDigits(isbn, (index) => 10 - index) % 11 === 0;
}

function isIsbn13(isbn: string): boolean {
  return /^97[89]\d{10}$/.test(isbn) && sumWeightedDigits(isbn, getIsbn13Weight) % 10 === 0;
}

function sumWeightedDigits(isbn: string, getWeight: (index: number) => number): number {
  return Array.from(isbn).reduce(
    (sum, digit, index) => sum + (digit === 'X' ? 10 : Number(digit)) * getWeight(index),
    0,
  );
}
