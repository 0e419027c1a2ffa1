import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_AMOUNT_CENTS, parseAmount } from '@sifon/rules';
import fc from 'fast-check';

const ACCEPTED_AMOUNTS = [
  [
    8550,
    ['85,50', '85.50', '85,5', '€ 85,50', '85,50€', ' 85,50 EUR ', '85€50', '85, 50', '085,50'],
  ],
  [1999, ['19,99']],
  [8500, ['85', '85,-', '85,', '85 euro']],
  [135590, ['1.355,90', '1,355.90', '1 355,90', '1\u00a0355,90', '1\u202f355,90', '1355,9']],
  [135500, ['1 355', '1.355,-']],
  [50, [',5', '0.50']],
  [1, ['0,01']],
  [10_000_000, ['100000', '100.000,00']],
];

const REFUSED_AMOUNTS = {
  amount_ambiguous: ['1.355', '1,355', '85 50', '85,505', '1.355.90', '85,,50', '13.55,90'],
  amount_out_of_range: ['0', '0,00', '-5', '€ -5', '100000,01', '99999999999999999999'],
  amount_not_numeric: ['1e3', 'vijftig', '$85', '0x10', '8O'],
  amount_required: ['', '  ', '€'],
};

for (const [amountCents, texts] of ACCEPTED_AMOUNTS) {
  for (const text of texts) {
    test(`"${text}" is ${amountCents} cents`, () => {
      assert.deepEqual(parseAmount(text), { amountCents });
    });
  }
}

for (const [reason, texts] of Object.entries(REFUSED_AMOUNTS)) {
  for (const text of texts) {
    test(`"${text}" is refused as ${reason}`, () => {
      assert.deepEqual(parseAmount(text), { reason });
    });
  }
}

test('a pasted megabyte of digits is refused', () => {
  assert.deepEqual(parseAmount('1'.repeat(1e6)), { reason: 'amount_not_numeric' });
});

test('every amount parses back from its Dutch, French and English format', () => {
  const amounts = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });
  const locales = fc.constantFrom('nl-BE', 'fr-BE', 'en-IE');
  const property = fc.property(amounts, locales, (amountCents, locale) => {
    const text = (amountCents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
    assert.deepEqual(parseAmount(text), { amountCents });
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
