import { useState } from 'react';

import { Button, PagedList, Screen } from '../../../components';
import { useMember } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useAnnouncements } from '../queries';
import { canAnnounce } from './access';
import { AnnouncementRow } from './AnnouncementRow';

/** The announcements that the member may see, pinned first. */
export function AnnouncementsScreen({ navigation }: ScreenProps<'Announcements'>) {
  const [search, setSearch] = useState('');
  const announcements = useAnnouncements(search);
  const canPublish = canAnnounce(useMember());
  return (
    <Screen
      title="Announcements"
      isScrollable={false}
      footer={
        canPublish && (
          <Button
            label="New announcement"
            icon="add"
            onPress={() => navigation.navigate('AnnouncementForm')}
          />
        )
      }
    >
      <PagedList
        query={announcements}
        search={{ placeholder: 'Search announcements', onSearch: setSearch }}
        getKey={({ id }) => id}
        renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
        empty={{
          icon: 'megaphone-outline',
          tone: 'violet',
          title: 'No announcements yet',
          message: canPublish
            ? 'Share news and see who has read it.'
            : 'News from your organisation shows here.',
        }}
      />
    </Screen>
  );
}
