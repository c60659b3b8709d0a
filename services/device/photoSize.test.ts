import { fitPhotoSize } from './photoSize';

test.each([
  [8064, 6048, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
  [10000, 1, 1600, 1],
])('fits %i x %i as %i x %i', (width, height, expectedWidth, expectedHeight) => {
  expect(fitPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
