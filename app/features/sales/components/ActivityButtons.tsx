import { Fragment, useState } from 'react';
import { View } from 'react-native';

import type { ActivityType } from '../../../api/schema';
import { Button } from '../../../components';
import { useApi } from '../../../hooks';
import { NoteSheet } from './NoteSheet';

const ACTIONS = [
  {
    type: 'call',
    icon: 'call-outline',
    title: 'Log call',
    label: 'What was said?',
    buttonLabel: 'Save call',
    successMessage: 'Call logged',
  },
  {
    type: 'note',
    icon: 'create-outline',
    title: 'Add note',
    label: 'Note',
    buttonLabel: 'Save note',
    successMessage: 'Note added',
  },
] as const;

interface ActivityButtonsProps {
  customerId: string;
  opportunityId?: string;
  onSaved?: () => void;
}

/** Logs a call or a note on a customer, or on one of its opportunities. */
export function ActivityButtons({ customerId, opportunityId, onSaved }: ActivityButtonsProps) {
  const api = useApi();
  const [openType, setOpenType] = useState<ActivityType>();

  async function createActivity(type: ActivityType, body: string, id: string) {
    await api.post('/customers/{id}/activities', {
      path: { id: customerId },
      body: { id, type, body, opportunity_id: opportunityId },
    });
    onSaved?.();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {ACTIONS.map(({ type, icon, ...text }) => (
        <Fragment key={type}>
          <Button
            label={text.title}
            icon={icon}
            variant="secondary"
            className="grow"
            onPress={() => setOpenType(type)}
          />
          <NoteSheet
            {...text}
            hint="Everyone who sees this customer can read it."
            isOpen={openType === type}
            onClose={() => setOpenType(undefined)}
            submit={(body, id) => createActivity(type, body, id)}
          />
        </Fragment>
      ))}
    </View>
  );
}
