import { useState } from 'react';
import { View } from 'react-native';

import { Button, Screen, SegmentedControl } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { FlowList } from './components/FlowList';
import { PendingRequestList } from './components/PendingRequestList';

const VIEWS = [
  { value: 'flows', label: 'Flows' },
  { value: 'pending', label: 'Pending requests' },
];

/** The approval flows, and every pending request by waiting time. */
export function ProcessCentreScreen({ navigation }: ScreenProps<'ProcessCentre'>) {
  const [view, setView] = useState('flows');
  return (
    <Screen
      title="Process centre"
      isScrollable={false}
      footer={
        view === 'flows' && (
          <Button label="New flow" icon="add" onPress={() => navigation.navigate('FlowEditor')} />
        )
      }
    >
      <View className="px-4 pb-3">
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'flows' ? <FlowList /> : <PendingRequestList />}
    </Screen>
  );
}
