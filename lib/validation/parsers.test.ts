import * as fc from 'fast-check';

import { parseCourseCode } from '@/lib/validation/courseCode';
import { parseIsbn } from '@/lib/validation/isbn';
import cases from '@/lib/validation-cases.json';

describe('parseCourseCode', () => {
  it.each(cases.courseCode)('reads "$input" as $expected', ({ input, expected }) => {
    expect(parseCourseCode(input)).toBe(expected);
  });

  it('leaves its own output unchanged', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Za-z]{2,4} ?[0-9]{3}$/), (input) => {
        const courseCode = parseCourseCode(input);
        expect(parseCourseCode(courseCode)).toBe(courseCode);
      }),
      { seed: 1 },
    );
  });
});

describe('parseIsbn', () => {
  it.each(cases.isbn)('reads "$input" as $expected', ({ input, expected }) => {
    expect(parseIsbn(input)).toBe(expected);
  });

  it.each([
    ['ISBN-10', /^[0-9]{9}$/],
    ['ISBN-13', /^97[89][0-9]{9}$/],
  ])('accepts exactly one check digit for any %s prefix', (_, pattern) => {
    fc.assert(
      fc.property(fc.stringMatching(pattern), (prefix) => {
        const accepted = [...'0123456789X'].filter((digit) => parseIsbn(prefix + digit));
        expect(accepted).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});
