import { Pressable, View } from 'react-native';

import type { Request } from '../../../api/schema';
import { Icon } from '../../../components';
import { useMoney } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { RequestRow } from '../../workflow/components/RequestRow';

interface PayableRowProps {
  claim: Request;
  isSelected: boolean;
  onToggle: () => void;
}

/** A claim in finance's list, by claimant. It has a checkbox until it is paid. */
export function PayableRow({ claim, isSelected, onToggle }: PayableRowProps) {
  const amount = useMoney().format(claim.total_minor);
  const { member_name, title, paid_on } = claim;
  return (
    <View className="flex-row">
      {!paid_on && (
        <Pressable
          role="checkbox"
          aria-label={`${member_name}, ${title}, ${amount}`}
          aria-checked={isSelected}
          onPress={onToggle}
          className="-ml-4 w-14 items-center justify-center active:opacity-60"
        >
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'blue' : 'muted'}
          />
        </Pressable>
      )}
      <View className="flex-1">
        <RequestRow
          request={claim}
          icon={undefined}
          title={member_name}
          subtitle={joinParts(title, paid_on && `paid ${formatDate(paid_on, 'short')}`)}
          status={null}
        />
      </View>
    </View>
  );
}
