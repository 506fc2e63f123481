import { Linking } from 'react-native';

import { showErrorToast } from '../../components';

function openUrl(url: string, failureMessage: string) {
  Linking.openURL(url).catch(() => showErrorToast(failureMessage));
}

/** Opens the dialler. A "(0)" after a country code is a trunk prefix, which is not dialled. */
export function callPhone(phone: string) {
  const number = phone.replace(/^(\s*\+\d+\s*)\(0\)/, '$1').replace(/\s*(?:ext\.?|x)\s*/i, ',');
  openUrl(`tel:${number.replace(/[^\d+,]/g, '')}`, 'This device can’t make calls.');
}

/** Opens the mail app. Encoding keeps a "?" in `email` from starting header fields. */
export function composeMail(email: string) {
  const address = email.split('@').map(encodeURIComponent).join('@');
  openUrl(`mailto:${address}`, 'Set up a mail app first.');
}
