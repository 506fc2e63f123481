import { Linking, View } from 'react-native';

import type { Contact } from '../../../api/schema';
import { Avatar, IconButton, ListRow, showErrorToast } from '../../../components';

function openUrl(url: string, failureMessage: string) {
  Linking.openURL(url).catch(() => showErrorToast(failureMessage));
}

/** A `tel:` URL. A "(0)" after a country code is a trunk prefix, which is not dialled. */
function toPhoneUrl(phone: string): string {
  const number = phone.replace(/^(\s*\+\d+\s*)\(0\)/, '$1').replace(/\s*(?:ext\.?|x)\s*/i, ',');
  return `tel:${number.replace(/[^\d+,]/g, '')}`;
}

/** A `mailto:` URL. Encoding keeps a "?" in `email` from starting header fields. */
function toMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** A customer's contact, with buttons that open the dialler and the mail app. */
export function ContactRow({ contact: { name, title, phone, email } }: { contact: Contact }) {
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={[title, phone, email].filter(Boolean).join('\n')}
      trailing={
        <View className="-mr-2 flex-row">
          {phone ? (
            <IconButton
              icon="call-outline"
              label={`Call ${name}`}
              variant="plain"
              color="blue"
              onPress={() => openUrl(toPhoneUrl(phone), 'This device can’t make calls.')}
            />
          ) : null}
          {email ? (
            <IconButton
              icon="mail-outline"
              label={`Email ${name}`}
              variant="plain"
              color="blue"
              onPress={() => openUrl(toMailUrl(email), 'Set up a mail app first.')}
            />
          ) : null}
        </View>
      }
    />
  );
}
