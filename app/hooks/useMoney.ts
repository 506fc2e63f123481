import { createMoney, type Money } from '../utils/money';
import { useOrganisation } from './useRuntime';

// Constructing an Intl formatter is slow on Hermes, and lists format in every row.
const moneyByCurrency = new Map<string, Money>();

/** Formats and parses amounts in the organisation's currency and the phone's locale. */
export function useMoney(): Money {
  const { currency, currency_exponent } = useOrganisation();
  return getMoney(currency, currency_exponent);
}

function getMoney(currency: string, exponent: number): Money {
  const money = moneyByCurrency.get(currency) ?? createMoney(currency, exponent);
  moneyByCurrency.set(currency, money);
  return money;
}
