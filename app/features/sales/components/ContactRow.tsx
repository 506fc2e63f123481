import { View } from 'react-native';

import type { Contact } from '../../../api/schema';
import { Avatar, IconButton, ListRow } from '../../../components';
import { callPhone, composeMail } from '../../people/contactLinks';

/** A customer's contact, with buttons that open the dialler and the mail app. */
export function ContactRow({ contact: { name, title, phone, email } }: { contact: Contact }) {
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={[title, phone, email].filter(Boolean).join('\n')}
      maxSubtitleLines={3}
      trailing={
        <View className="-mr-2 flex-row">
          {phone ? (
            <IconButton
              icon="call-outline"
              label={`Call ${name}`}
              variant="plain"
              color="blue"
              onPress={() => callPhone(phone)}
            />
          ) : null}
          {email ? (
            <IconButton
              icon="mail-outline"
              label={`Email ${name}`}
              variant="plain"
              color="blue"
              onPress={() => composeMail(email)}
            />
          ) : null}
        </View>
      }
    />
  );
}
