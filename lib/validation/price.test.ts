import * as fc from 'fast-check';

import { parsePrice } from '@/lib/validation/price';

const validPrice = fc.integer({ min: 0, max: 500 });
const assertProperty = (property) => fc.assert(property, { seed: 1 });

test('reads every whole price in each accepted form', () => {
  const prefix = fc.constantFrom('', ' ', '$', '$ ');
  const suffix = fc.constantFrom('', ' ', '.00');
  assertProperty(
    fc.property(prefix, validPrice, suffix, (before, price, after) => {
      expect(parsePrice(`${before}${price}${after}`)).toBe(price);
    }),
  );
});

test('refuses cents with either decimal separator', () => {
  const cents = fc.stringMatching(/^[.,](0[1-9]|[1-9][0-9]?)$/);
  assertProperty(
    fc.property(validPrice, cents, (price, fraction) => {
      expect(parsePrice(`${price}${fraction}`)).toBeNull();
    }),
  );
});

test('refuses every price out of range', () => {
  assertProperty(
    fc.property(fc.oneof(fc.bigInt({ min: 501n }), fc.bigInt({ max: -1n })), (price) => {
      expect(parsePrice(String(price))).toBeNull();
    }),
  );
});

test('never returns another number than the text states', () => {
  assertProperty(
    fc.property(fc.stringMatching(/^[$ ]?[0-9.,ex -]{0,5}$/), (input) => {
      expect([null, Number(input.replace('$', ''))]).toContain(parsePrice(input));
    }),
  );
});

test.each(['', '$', '501', '1e2', '0x10', '4 0', '1.000', 'free'])('refuses "%s"', (input) => {
  expect(parsePrice(input)).toBeNull();
});
