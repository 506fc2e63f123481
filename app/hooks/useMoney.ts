import { memoise } from '../utils/memoise';
import { createMoney, type Money } from '../utils/money';
import { useOrganisation } from './useRuntime';

const getMoney = memoise(createMoney);

/** Formats and parses amounts in the organisation's currency and the phone's locale. */
export function useMoney(): Money {
  const { currency, currency_exponent } = useOrganisation();
  return getMoney(currency, currency_exponent);
}
