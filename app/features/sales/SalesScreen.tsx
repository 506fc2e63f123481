import { useState } from 'react';
import { View } from 'react-native';

import { IconButton, Screen, SegmentedControl } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { joinParts } from '../../utils/text';
import { CustomerList } from './components/CustomerList';
import { OpportunityList } from './components/OpportunityList';

const VIEWS = [
  { value: 'opportunities', label: 'Opportunities' },
  { value: 'customers', label: 'Customers' },
];

/** The opportunities and customers that the caller may see, or one member's opportunities. */
export function SalesScreen({ navigation, route }: ScreenProps<'Sales'>) {
  const [view, setView] = useState('opportunities');
  const isCustomerView = view === 'customers';
  const createLabel = isCustomerView ? 'New customer' : 'New opportunity';
  const openForm = () => navigation.navigate(isCustomerView ? 'CustomerForm' : 'OpportunityForm');
  const List = isCustomerView ? CustomerList : OpportunityList;
  const { memberId, memberName } = route.params ?? {};

  if (memberId) {
    return (
      <Screen title={joinParts('Sales', memberName)} isScrollable={false}>
        <OpportunityList memberId={memberId} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Sales"
      isScrollable={false}
      action={<IconButton icon="add" label={createLabel} onPress={openForm} />}
    >
      <View className="px-4 pb-3">
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
      </View>
      <List createAction={{ label: createLabel, onPress: openForm }} />
    </Screen>
  );
}
