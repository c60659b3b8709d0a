import * as fc from 'fast-check';

import {
  checkPasswordRules,
  displayNameSchema,
  isUniversityEmailPrefix,
  parseUniversityEmail,
} from '@/lib/validation/account';
import cases from '@/lib/validation-cases.json';

const domain = cases.universityDomain;

test.each(cases.email)('the address $input parses to $expected', ({ input, expected }) => {
  expect(parseUniversityEmail(input, domain)).toBe(expected);
});

test.each(cases.password)(
  'the password $input has validity $isValid',
  ({ email, input, isValid }) => {
    expect(checkPasswordRules(input, email).every((rule) => rule.isMet)).toBe(isValid);
  },
);

test.each(cases.displayName)(
  'the name $input is valid unless $expected is null',
  ({ input, expected }) => {
    expect(displayNameSchema.isValidSync(input)).toBe(expected !== null);
  },
);

test('no prefix of a university address is flagged while typing', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zA-Z0-9]{1,20}$/), fc.nat(40), (localPart, length) =>
      isUniversityEmailPrefix(`${localPart}@${domain}`.slice(0, length), domain),
    ),
    { seed: 1 },
  );
});

test('a canonical address parses to itself', () => {
  fc.assert(
    fc.property(fc.emailAddress(), (address) => {
      const canonical = parseUniversityEmail(address.replace(/@.*/, `@${domain}`), domain);
      return canonical === null || parseUniversityEmail(canonical, domain) === canonical;
    }),
    { seed: 1 },
  );
});
