import { getLocales } from 'expo-localization';

/** The digits of a typed number, or the reason that it has two readings. */
export type Decimal =
  { isNegative: boolean; whole: string; fraction: string; error?: undefined } | { error: string };

// In both patterns the first capture is the whole part and the last is the fraction.
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
// Groups of two digits occur in the Indian system: 1,25,000.
const GROUPED = /^([1-9]\d{0,2}([., ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const ONE_SEPARATOR_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function normaliseDigits(text: string): string {
  return (
    text
      .trim()
      // The low four bits of an Arabic-Indic or Persian digit are its value.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
      .replace(/[\s'’\u066c]/g, ' ')
  );
}

/**
 * Splits `text` such as `12.5`, `12,50`, `1,250.00` or `1 250,00` into its digits, or returns
 * undefined if it is not a number. In `1,250` the comma is decimal on a phone that writes decimals
 * with one. Elsewhere it groups if `isInteger` is set, and is otherwise reported as ambiguous.
 */
export function parseDecimal(text: string, { isInteger = false } = {}): Decimal | undefined {
  const signedText = normaliseDigits(text);
  const digits = signedText.replace(/^[-−]/, '');
  const isGroupingComma =
    ONE_SEPARATOR_BEFORE_THREE_DIGITS.test(digits) &&
    digits.includes(',') &&
    getLocales()[0].decimalSeparator !== ',';
  if (isGroupingComma && !isInteger) {
    return { error: `Leave out the comma for ${digits.replace(',', '')}, or use a decimal point` };
  }
  const match = (isGroupingComma ? null : UNGROUPED.exec(digits)) ?? GROUPED.exec(digits);
  const whole = match?.[1] ?? '';
  const fraction = match?.at(-1) ?? '';
  if (whole === '' && fraction === '') return undefined;
  return { isNegative: digits !== signedText, whole: whole.replace(/\D/g, ''), fraction };
}
