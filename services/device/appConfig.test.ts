import { createAppConfig, getExtraValue } from './appConfig';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { universityDomain: 'example.edu' } } }));
jest.mock('expo-linking', () => ({ createURL: (path) => `dogear://${path}` }));

test('opens links on the app scheme and on the API origin', () => {
  expect(createAppConfig('https://books.example.edu')).toEqual({
    apiUrl: 'https://books.example.edu',
    universityDomain: 'example.edu',
    linkPrefixes: ['dogear://', 'dogear:///', 'https://books.example.edu'],
  });
});

test('names a value that is missing from the Expo config', () => {
  expect(() => getExtraValue('apiUrl')).toThrow('extra.apiUrl is missing');
});
