import { useNavigation } from '@react-navigation/native';

import type { Portal } from '../../../api/schema';
import { useMember } from '../../../hooks';
import { PushPermissionNotice } from '../../notifications/components/PushPermissionNotice';
import { AnnouncementRow } from '../../office/announcements/AnnouncementRow';
import { TaskRow } from '../../projects/components/TaskRow';
import { getShortcuts } from '../catalogue';
import type { CatalogueEntry } from '../catalogueGroups';
import { CountCards } from './CountCards';
import { RowSection } from './RowSection';
import { SetupChecklist } from './SetupChecklist';
import { ShortcutGrid } from './ShortcutGrid';
import { TeamSummaryCard } from './TeamSummaryCard';

const ALL_SERVICES: CatalogueEntry = {
  screen: 'ServiceCentre',
  title: 'All',
  icon: 'grid-outline',
  tone: 'grey',
};

/** The shortcuts with `keys`, or the member's defaults, followed by "All". */
export function PortalShortcuts({ keys }: { keys: string[] }) {
  return <ShortcutGrid entries={[...getShortcuts(useMember(), keys), ALL_SERVICES]} />;
}

/** Everything below the shift card. */
export function PortalSections({ portal }: { portal: Portal }) {
  const navigation = useNavigation();
  const { pending_approval_count, unread_chat_count, setup, team } = portal;

  return (
    <>
      {setup && <SetupChecklist setup={setup} />}
      <CountCards approvalCount={pending_approval_count} chatCount={unread_chat_count} />
      {/* The permission is offered once there is something that it would have announced. */}
      {portal.unread_notification_count > 0 && <PushPermissionNotice isHiddenWhenBlocked />}
      <PortalShortcuts keys={portal.shortcut_keys} />
      {team && <TeamSummaryCard team={team} />}
      <RowSection
        title="My tasks"
        action={{ label: 'See all', onPress: () => navigation.navigate('MyTasks') }}
      >
        {portal.tasks.map((task) => (
          <TaskRow key={task.id} task={task} isReadOnly={portal.is_read_only} />
        ))}
      </RowSection>
      <RowSection
        title="Announcements"
        action={{ label: 'See all', onPress: () => navigation.navigate('Announcements') }}
      >
        {portal.announcements.map((announcement) => (
          <AnnouncementRow key={announcement.id} announcement={announcement} />
        ))}
      </RowSection>
    </>
  );
}
