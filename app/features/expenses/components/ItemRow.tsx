import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { ExpenseItemInput } from '../../../api/schema';
import { Badge, FieldMessage, Icon, IconCircle, JoinedText, Text } from '../../../components';
import { useMoney } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { PhotoThumbnail } from '../../files';
import { getCategoryIcon } from '../categoryIcons';
import { formatDistanceInUnit, type MileageDraft } from '../mileage';
import { MileageNote } from './MileageNote';

interface ItemRowProps {
  item: ExpenseItemInput & { mileage?: MileageDraft };
  index: number;
  isDuplicate: boolean;
  error?: string;
  /** Omit for a read-only row. */
  onEdit?: (index: number) => void;
}

/** One item of a claim. It is memoised, so typing in another item does not render it. */
export const ItemRow = memo(function ItemRow({
  item,
  index,
  isDuplicate,
  error,
  onEdit,
}: ItemRowProps) {
  const money = useMoney();
  const { category, amount_minor, date, note, receipt_file_id, mileage } = item;
  const receiptLabel = receipt_file_id ? 'receipt attached' : 'no receipt';
  const evidence = mileage ? formatDistanceInUnit(mileage.distance_m, mileage.unit) : receiptLabel;

  const content = (
    <View className="flex-1">
      <View className="flex-row gap-2">
        <Text weight="semibold" numberOfLines={2} className="flex-1">
          {category || 'No category'}
        </Text>
        {amount_minor > 0 && (
          <Text weight="semibold" isTabular>
            {money.format(amount_minor)}
          </Text>
        )}
      </View>
      <JoinedText variant="secondary">
        {joinParts(date && formatDate(date, 'short'), evidence)}
      </JoinedText>
      {mileage && <MileageNote mileage={mileage} />}
      {note ? (
        <Text variant="secondary" numberOfLines={onEdit ? 1 : undefined}>
          {note}
        </Text>
      ) : null}
      {isDuplicate && (
        <View className="mt-1 items-start">
          <Badge label="Possible duplicate" tone="amber" icon="copy-outline" />
        </View>
      )}
      <FieldMessage error={error} />
    </View>
  );

  return (
    <View className="flex-row items-center gap-3">
      {receipt_file_id ? (
        <PhotoThumbnail fileId={receipt_file_id} label={`receipt ${index + 1}`} />
      ) : (
        <IconCircle icon={getCategoryIcon(category)} tone={error ? 'red' : 'blue'} size={44} />
      )}
      {onEdit ? (
        <Pressable
          role="button"
          accessibilityHint="Edits this item"
          onPress={() => onEdit(index)}
          className="flex-1 flex-row items-start gap-2 py-3 active:opacity-60"
        >
          {content}
          <Icon name="chevron-down" size={20} color="muted" />
        </Pressable>
      ) : (
        <View className="flex-1 flex-row py-3">{content}</View>
      )}
    </View>
  );
});
