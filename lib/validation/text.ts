/** The server counts code points, while `length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function hasLengthBetween(text: string, min: number, max: number): boolean {
  const length = countCodePoints(text);
  return length >= min && length <= max;
}

/** Trims `text` and collapses each run of white space, line breaks included, to one space. */
export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
