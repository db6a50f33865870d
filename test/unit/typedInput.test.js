import assert from 'node:assert/strict';
import { test } from 'node:test';
import { discountThresholdField, writeOffThresholdField } from '@tillsight/core/fields';
import { amountText, formatMoney } from '@tillsight/core/money';

test('an amount is the same however it is typed', () => {
  const spellings = {
    '12.50': ['12,50', '12.50', ' 12,5 ', '€12.50', 12.5],
    '1250.00': ['1250', '1 250', '1,250.00', '1.250,00', '1’250'],
    '0.50': [',5', '0,500'],
  };
  for (const [amount, typed] of Object.entries(spellings)) {
    for (const text of typed) assert.equal(amountText(writeOffThresholdField.parse(text)), amount, text);
  }
});

test('an ambiguous or impossible number is refused with its cause', () => {
  const refusal = (field, text) => field.safeParse(text).error.issues[0].message;
  for (const text of ['1,250', '1.250'])
    assert.match(refusal(writeOffThresholdField, text), /two ways. Write 1250/);
  for (const text of ['', '-1', 'abc', '1,2,3', '1e5', '1000000000000'])
    assert.match(refusal(writeOffThresholdField, text), /such as 12.50/);
  for (const text of ['101', '12,5', -1]) assert.match(refusal(discountThresholdField, text), /0 to 100/);
  assert.equal(discountThresholdField.parse(' 20 %'), 20);
});

test('every currency is shown with 2 decimals, and no digit passes through a float', () => {
  const shown = (...parts) => formatMoney(...parts).replace('\u00a0', ' ');
  assert.equal(shown('1200', 'JPY'), '¥1,200.00');
  assert.equal(shown('1.005', 'KWD'), 'KWD 1.01');
  assert.equal(shown('-1.005', 'EUR'), '-€1.01');
  assert.equal(shown('-0.004', 'USD'), '$0.00');
  assert.equal(shown('900719925474099.93', 'IDR'), 'IDR 900,719,925,474,099.93');
  assert.equal(shown(null, 'EUR'), '–');
});
