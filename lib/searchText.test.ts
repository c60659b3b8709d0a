import { normalizeSearchText } from '@/lib/searchText';
import cases from '@/lib/validation-cases.json';

it.each(cases.searchText)('normalizes $input as the server does', ({ input, expected }) => {
  expect(normalizeSearchText(input)).toBe(expected);
});
