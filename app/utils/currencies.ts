import { data } from 'currency-codes';
import { getLocales } from 'expo-localization';

/** ISO 4217 codes of metals, funds and accounting units, in which nobody is paid. */
const NON_TENDER_CODE = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES = data.filter(({ code }) => !NON_TENDER_CODE.test(code));

/** The currency of the phone's region, or '' when it is unknown. */
export function getPhoneCurrency(): string {
  return getLocales()[0].currencyCode ?? '';
}
