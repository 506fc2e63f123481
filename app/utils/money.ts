import { getLocales } from 'expo-localization';
import { string } from 'yup';

import { parseDecimal } from './decimal';

/** The largest amount that the server stores in one field. */
const MAX_AMOUNT_MINOR = 1_000_000_000_000;

/** An amount in minor units, or the message for the field that it was typed in. */
export type ParsedMoney =
  { amountMinor: number; error?: undefined } | { amountMinor?: undefined; error: string };

/** Converts typed `text` to a positive integer of minor units. It never rounds. */
export function parseMoney(text: string, exponent: number): ParsedMoney {
  const decimal = parseDecimal(text, { isInteger: exponent === 0 });
  if (!decimal) return { error: 'Enter an amount in digits' };
  if (decimal.error !== undefined) return { error: decimal.error };
  if (decimal.fraction.length > exponent) {
    return {
      error: exponent === 0 ? 'Use a whole amount' : `Use at most ${exponent} decimal places`,
    };
  }
  const amountMinor = Number(decimal.whole + decimal.fraction.padEnd(exponent, '0'));
  if (decimal.isNegative || amountMinor === 0) return { error: 'Enter an amount above zero' };
  if (amountMinor > MAX_AMOUNT_MINOR) return { error: 'Enter a smaller amount' };
  return { amountMinor };
}

/** Formats and parses amounts of one currency. Screens get it from `useMoney`. */
export function createMoney(currency: string, exponent: number) {
  const { languageTag, decimalSeparator } = getLocales()[0];
  // The phone's own exponent for a currency can differ from that of ISO 4217.
  const createFormatter = (digitCount: number) =>
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  const formatter = createFormatter(exponent);
  const wholeFormatter = createFormatter(0);
  const toMajorUnits = (amountMinor: number) => amountMinor / 10 ** exponent;
  const format = (amountMinor: number) => formatter.format(toMajorUnits(amountMinor));
  const parse = (text: string) => parseMoney(text, exponent);

  return {
    currency,
    exponent,
    /** "£1,250.00" */
    format,
    /** "£1,250" or "£19.75". It omits a fraction of zero, and never rounds. */
    formatShort(amountMinor: number) {
      const amount = toMajorUnits(amountMinor);
      return (Number.isInteger(amount) ? wholeFormatter : formatter).format(amount);
    },
    parse,
    /** The text of a `MoneyField` that holds `amountMinor`. */
    toInputText: (amountMinor: number) =>
      toMajorUnits(amountMinor)
        .toFixed(exponent)
        .replace('.', decimalSeparator === ',' ? ',' : '.'),
    /** Validates the text of an optional `MoneyField`. Chain `required` for a mandatory one. */
    createSchema: (maxAmountMinor = MAX_AMOUNT_MINOR) =>
      string()
        .trim()
        .test('money', (text, { createError }) => {
          if (!text) return true;
          const { amountMinor, error } = parse(text);
          if (error !== undefined) return createError({ message: error });
          if (amountMinor <= maxAmountMinor) return true;
          return createError({ message: `Enter at most ${format(maxAmountMinor)}` });
        }),
  };
}

export type Money = ReturnType<typeof createMoney>;
