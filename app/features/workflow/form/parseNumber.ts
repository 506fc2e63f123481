import { parseDecimal } from '../../../utils/decimal';

/** A JSON number holds any decimal of this many digits exactly. */
export const MAX_NUMBER_DIGITS = 15;

/** Converts a typed number, with either decimal separator. */
export function parseNumber(text: string): { value?: number; error?: string } {
  const decimal = parseDecimal(text) ?? { error: 'Enter a number' };
  if (decimal.error !== undefined) return { error: decimal.error };
  const { isNegative, whole, fraction } = decimal;
  if (whole.length + fraction.length > MAX_NUMBER_DIGITS) return { error: 'Use fewer digits' };
  return { value: Number(`${isNegative ? '-' : ''}${whole}.${fraction}`) };
}
