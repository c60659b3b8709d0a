import { object, string } from 'yup';

import { countCodePoints, hasLengthBetween, toSingleLine } from '@/lib/validation/text';

const MIN_PASSWORD_LENGTH = 10;
/** The input limit of bcrypt. */
const MAX_PASSWORD_BYTES = 72;
const EMAIL_PATTERN = /^([\w'-]+(?:\.[\w'-]+)*)(?:\+[\w'+.-]*)?@([^@]+)$/;

interface PasswordRule {
  label: string;
  isMet: boolean;
}

/** Returns the canonical address (lower case, no `+tag`), or null if it is not on `domain`. */
export function parseUniversityEmail(input: string, domain: string): string | null {
  const [, localPart, inputDomain] = EMAIL_PATTERN.exec(input.trim().toLowerCase()) ?? [];
  return inputDomain === domain.toLowerCase() ? `${localPart}@${inputDomain}` : null;
}

/** True while more characters can still make `input` an address on `domain`. */
export function isUniversityEmailPrefix(input: string, domain: string): boolean {
  const [, inputDomain = ''] = input.trim().toLowerCase().split('@');
  return domain.toLowerCase().startsWith(inputDomain);
}

/** Without `email`, the rule about its local part is left to the server. */
export function checkPasswordRules(password: string, email?: string): PasswordRule[] {
  const rules = [
    {
      label: `At least ${MIN_PASSWORD_LENGTH} characters`,
      isMet: countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    },
    { label: 'A letter and a digit', isMet: /\p{L}/u.test(password) && /\p{Nd}/u.test(password) },
  ];
  if (email !== undefined) {
    const [localPart = ''] = email.trim().toLowerCase().split(/[+@]/);
    rules.push({
      label: 'Doesn’t contain your e-mail name',
      isMet: localPart === '' || !password.toLowerCase().includes(localPart),
    });
  }
  if (new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES) {
    rules.push({
      label: `At most ${MAX_PASSWORD_BYTES} characters, fewer with accents or emoji`,
      isMet: false,
    });
  }
  return rules;
}

export const displayNameSchema = string().test(
  'length',
  'Use 2 to 30 characters',
  (displayName = '') => hasLengthBetween(toSingleLine(displayName), 2, 30),
);

const newPasswordFields = {
  password: string().test('rules', 'Choose a stronger password', (password = '', { parent }) =>
    checkPasswordRules(password, parent.email).every((rule) => rule.isMet),
  ),
  confirmation: string().test(
    'match',
    'The passwords don’t match',
    (confirmation, { parent }) => confirmation === parent.password,
  ),
};

export const newPasswordSchema = object(newPasswordFields);

export function createEmailSchema(domain: string) {
  return object({
    email: string().test(
      'domain',
      'Use your university e-mail',
      (email = '') => parseUniversityEmail(email, domain) !== null,
    ),
  });
}

export function createSignInSchema(domain: string) {
  return createEmailSchema(domain).shape({ password: string().required('Enter your password') });
}

export function createSignUpSchema(domain: string) {
  return createEmailSchema(domain).shape({ displayName: displayNameSchema, ...newPasswordFields });
}
