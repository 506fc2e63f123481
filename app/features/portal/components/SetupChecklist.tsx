import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { View } from 'react-native';

import type { SetupProgress } from '../../../api/schema';
import { Divider, Icon, ListRow, ProgressBar, Text } from '../../../components';
import { useOrganisation } from '../../../hooks';

/** What a new admin does first. It disappears when every step is done. */
export function SetupChecklist({ setup }: { setup: SetupProgress }) {
  const navigation = useNavigation();
  const { name } = useOrganisation();
  const steps = [
    { title: 'Create your organisation', isDone: true },
    {
      title: 'Add a work site',
      isDone: setup.has_site,
      onPress: () => navigation.navigate('SiteForm'),
    },
    {
      title: 'Invite your team',
      isDone: setup.has_team,
      onPress: () => navigation.navigate('InviteForm'),
    },
    {
      title: 'Plan the first week',
      isDone: setup.has_shift,
      onPress: () => navigation.navigate('Schedule'),
    },
  ];
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <View className="rounded-card bg-surface px-4 pt-4">
      <View className="mb-3 flex-row items-center gap-3">
        <Text variant="section" role="heading" numberOfLines={2} className="flex-1">
          Set up {name}
        </Text>
        <Text variant="secondary">
          {doneCount} of {steps.length}
        </Text>
      </View>
      <ProgressBar progress={doneCount / steps.length} label="Set-up progress" />
      {steps.map(({ title, isDone, onPress }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <ListRow
            title={title}
            leading={
              isDone ? (
                <View accessible role="img" aria-label="Done">
                  <Icon name="checkmark-circle" size={24} color="green" />
                </View>
              ) : (
                <Icon name="ellipse-outline" size={24} color="muted" />
              )
            }
            onPress={isDone ? undefined : onPress}
          />
        </Fragment>
      ))}
    </View>
  );
}
