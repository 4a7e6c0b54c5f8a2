import { roundMoney, sumMoney } from './money';

test('amounts are summed in minor units', () => {
  const amounts = [0.1, 0.2].map((amount) => ({ amount, currency: 'USD' }));
  expect(sumMoney(amounts)).toEqual([{ amount: 0.3, currency: 'USD' }]);
});

test('each currency has its own total', () => {
  const amounts = [
    { amount: 5, currency: 'EUR' },
    { amount: 20, currency: 'USD' },
    { amount: 1, currency: 'EUR' },
  ];
  expect(sumMoney(amounts)).toEqual([
    { amount: 20, currency: 'USD' },
    { amount: 6, currency: 'EUR' },
  ]);
});

test('a currency without decimals rounds to whole units', () => {
  expect(roundMoney(333.33, 'JPY')).toBe(333);
});
