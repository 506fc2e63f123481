import { useNavigation } from '@react-navigation/native';

import type { MileageQuote } from '../../../api/schema';
import { Button, showErrorToast } from '../../../components';
import { useApi, useApiAction, useIsOffline } from '../../../hooks';
import { formatDate } from '../../../utils/dates';

/** Opens a claim that is prefilled with the member's unclaimed track sessions of `date`. */
export function ClaimMileageButton({ date }: { date: string }) {
  const api = useApi();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function openClaim({ items, customers }: MileageQuote) {
    if (items.length === 0) return showErrorToast('This route has no distance left to claim.');
    // A claim has one customer, so the member chooses when the route visited several.
    const customer = customers.length === 1 ? customers[0] : undefined;
    navigation.navigate('RequestForm', {
      kind: 'expense',
      initialData: { title: `Mileage, ${formatDate(date, 'short')}`, customer_id: customer?.id },
      initialItems: items.map(({ is_duplicate, ...item }) => item),
      initialLabels: customer && { [customer.id]: customer.name },
    });
  }

  const fetchQuote = useApiAction({
    request: () => api.get('/mileage/quote', { query: { date } }),
    onSuccess: openClaim,
  });

  return (
    <Button
      label="Claim mileage"
      icon="car-outline"
      isLoading={fetchQuote.isPending}
      isDisabled={isOffline}
      onPress={() => fetchQuote.run()}
    />
  );
}
