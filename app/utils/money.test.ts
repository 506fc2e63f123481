import { createMoney, parseMoney } from './money';

test.each([
  ['12.5', 2, 1250],
  ['12,50', 2, 1250],
  ['1,250.00', 2, 125000],
  ['1 250,00', 2, 125000],
  ['1.250,00', 2, 125000],
  ['1,25,000', 2, 12500000],
  [' .5 ', 2, 50],
  ['١٢٫٥', 2, 1250],
  ['0.29', 2, 29],
  ['19.99', 2, 1999],
  ['1.235', 3, 1235],
  ['1200', 0, 1200],
  ['1,200', 0, 1200],
])('parses "%s" with exponent %i as %i', (text, exponent, amountMinor) => {
  expect(parseMoney(text, exponent)).toEqual({ amountMinor });
});

test.each([
  ['4.505', 2, 'Use at most 2 decimal places'],
  ['12.5', 0, 'Use a whole amount'],
  ['0.00', 2, 'Enter an amount above zero'],
  ['-5', 2, 'Enter an amount above zero'],
  ['1,250', 2, 'Leave out the comma for 1250, or use a decimal point'],
  ['1,250', 3, 'Leave out the comma for 1250, or use a decimal point'],
  ['1.2.3', 2, 'Enter an amount in digits'],
  ['12 50', 2, 'Enter an amount in digits'],
  ['1e3', 2, 'Enter an amount in digits'],
  ['.', 2, 'Enter an amount in digits'],
  ['9'.repeat(20), 2, 'Enter a smaller amount'],
])('refuses "%s" with exponent %i', (text, exponent, error) => {
  expect(parseMoney(text, exponent)).toEqual({ error });
});

test('formats with the organisation’s exponent, not the phone’s', () => {
  expect(createMoney('IQD', 3).format(1235)).toContain('1.235');
});

test.each([0, 2, 3, 4])('parses its own output for any amount with exponent %i', (exponent) => {
  const money = createMoney('GBP', exponent);
  let seed = 20270113;
  const amounts = Array.from({ length: 2000 }, (_, index) => {
    seed = (seed * 48271) % 2147483647;
    return ((seed * 467) % 10 ** ((index % 12) + 1)) + 1;
  });
  const parseAll = (toText: (amount: number) => string) =>
    amounts.map((amount) => money.parse(toText(amount)).amountMinor);

  expect(parseAll(money.toInputText)).toEqual(amounts);
  expect(parseAll((amount) => money.format(amount).replace('£', ''))).toEqual(amounts);
});
