const { readBuildEnvironment } = require('./readBuildEnvironment');

const ENVIRONMENT = { API_URL: 'https://books.example.edu/', UNIVERSITY_DOMAIN: ' Example.edu ' };

test('normalizes the values and applies the default identifiers', () => {
  const { apiUrl, ...values } = readBuildEnvironment(ENVIRONMENT);

  expect(apiUrl.origin).toBe('https://books.example.edu');
  expect(values).toEqual({
    universityDomain: 'example.edu',
    iosBundleId: 'app.dogear.mobile',
    androidPackage: 'app.dogear.mobile',
  });
});

test.each([
  undefined,
  '',
  'books.example.edu',
  'http://books.example.edu',
  'https://books.example.edu/api',
])('refuses the API_URL %p', (value) => {
  expect(() => readBuildEnvironment({ ...ENVIRONMENT, API_URL: value })).toThrow('API_URL');
});

test.each([undefined, '', '@example.edu'])('refuses the UNIVERSITY_DOMAIN %p', (value) => {
  expect(() => readBuildEnvironment({ ...ENVIRONMENT, UNIVERSITY_DOMAIN: value })).toThrow(
    'UNIVERSITY_DOMAIN',
  );
});

test('lists every problem at once', () => {
  expect(() => readBuildEnvironment({})).toThrow(/API_URL.*UNIVERSITY_DOMAIN/);
});
