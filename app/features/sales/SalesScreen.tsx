import { useState } from 'react';
import { View } from 'react-native';

import { IconButton, Screen, SearchToggle, SegmentedControl } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { joinParts } from '../../utils/text';
import { CustomerList } from './components/CustomerList';
import { OpportunityList } from './components/OpportunityList';
import { OpportunitySearch } from './components/OpportunitySearch';

const VIEWS = [
  { value: 'opportunities', label: 'Opportunities' },
  { value: 'customers', label: 'Customers' },
] as const;

/** The opportunities and customers that the caller may see, or one member's opportunities. */
export function SalesScreen({ navigation, route }: ScreenProps<'Sales'>) {
  const { memberId, memberName } = route.params ?? {};
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('opportunities');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isCustomerView = view === 'customers';
  const createAction = isCustomerView
    ? { label: 'New customer', onPress: () => navigation.navigate('CustomerForm') }
    : { label: 'New opportunity', onPress: () => navigation.navigate('OpportunityForm') };
  const searchButton = <SearchToggle isOpen={isSearchOpen} onChange={setIsSearchOpen} />;
  const opportunities = isSearchOpen ? (
    <OpportunitySearch memberId={memberId} />
  ) : (
    <OpportunityList memberId={memberId} createAction={memberId ? undefined : createAction} />
  );

  if (memberId) {
    return (
      <Screen title={joinParts('Sales', memberName)} isScrollable={false} action={searchButton}>
        {opportunities}
      </Screen>
    );
  }
  return (
    <Screen
      title="Sales"
      isScrollable={false}
      secondaryAction={!isCustomerView && searchButton}
      action={<IconButton icon="add" {...createAction} />}
    >
      <View className="px-4 pb-3">
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
      </View>
      {isCustomerView ? <CustomerList createAction={createAction} /> : opportunities}
    </Screen>
  );
}
