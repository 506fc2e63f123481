import { object, string } from 'yup';

import type { Holdings } from '../../api/schema';
import {
  ListCard,
  ListRow,
  Notice,
  QueryState,
  Screen,
  SectionHeader,
  SubmitButton,
  Text,
  type IconName,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { MemberField } from '../organisation/components/MemberField';
import { useHoldings } from './queries';

interface HoldingType {
  key: keyof Holdings;
  singular: string;
  plural?: string;
  icon: IconName;
}

const TRANSFERRED_TYPES: HoldingType[] = [
  { key: 'report_count', singular: 'direct report', icon: 'people-outline' },
  { key: 'approval_count', singular: 'approval', icon: 'checkmark-done-outline' },
  { key: 'task_count', singular: 'open task', icon: 'checkbox-outline' },
  { key: 'project_count', singular: 'project', icon: 'briefcase-outline' },
  { key: 'customer_count', singular: 'customer', icon: 'storefront-outline' },
  {
    key: 'opportunity_count',
    singular: 'opportunity',
    plural: 'opportunities',
    icon: 'trending-up-outline',
  },
  { key: 'asset_count', singular: 'asset', icon: 'cube-outline' },
];

const RELEASED_TYPES: HoldingType[] = [
  { key: 'shift_count', singular: 'future shift', icon: 'calendar-outline' },
  { key: 'booking_count', singular: 'booking', icon: 'easel-outline' },
];

const SCHEMA = object({ successor_id: string().required('Choose who takes over') });

function HoldingSection({
  title,
  types,
  holdings,
}: {
  title: string;
  types: HoldingType[];
  holdings: Holdings;
}) {
  const heldTypes = types.filter(({ key }) => holdings[key] > 0);
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {heldTypes.map(({ key, singular, plural, icon }) => (
          <ListRow key={key} title={formatCount(holdings[key], singular, plural)} icon={icon} />
        ))}
        {heldTypes.length === 0 && <ListRow title="Nothing" icon="checkmark" tone="grey" />}
      </ListCard>
    </>
  );
}

/** Shows what a leaving member holds, then hands it to a successor and deactivates them. */
export function OffboardingScreen({ route, navigation }: ScreenProps<'Offboarding'>) {
  const { id, name } = route.params;
  const api = useApi();
  const query = useHoldings(id);
  const form = useApiForm({
    initialValues: { successor_id: '' },
    schema: SCHEMA,
    submit: (body) => api.post('/members/{id}/offboard', { path: { id }, body }),
    successMessage: 'Handed over and deactivated',
    onSuccess: () => navigation.goBack(),
  });
  const successor = form.bindField('successor_id');

  return (
    <Screen
      title="Offboard"
      footer={
        query.data && <SubmitButton form={form} label="Hand over and deactivate" variant="danger" />
      }
    >
      <Text variant="heading">{`${name} is leaving`}</Text>
      <QueryState query={query}>
        {(holdings) => (
          <>
            <MemberField
              {...successor}
              onChange={(memberId) => successor.onChange(memberId ?? '')}
              label="Who takes over"
              hint={
                holdings.report_count > 0
                  ? 'A manager or an admin, because people will report to them.'
                  : undefined
              }
              filter={{ managers_only: holdings.report_count > 0 }}
              excludedIds={[id]}
            />
            <HoldingSection
              title="Will be handed over"
              types={TRANSFERRED_TYPES}
              holdings={holdings}
            />
            <HoldingSection title="Will be cancelled" types={RELEASED_TYPES} holdings={holdings} />
            <Notice
              tone="amber"
              message="They are signed out at once and their history stays. Reactivating them does not undo the handover."
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
