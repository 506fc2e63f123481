import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Badge, Card, DetailRow, Divider, Text } from '../../../components';
import { getRequestStatus } from '../describeRequest';
import { isBlank } from '../form/content';
import { FIELD_TYPES } from '../form/fieldTypes';
import type { KindDetailProps } from '../kindDefinition';
import { KINDS, useKindContext } from '../kinds';

/** Longer text gets the card's full width. */
const MAX_INLINE_LENGTH = 80;

function FieldValue({ label, value }: { label: string; value: ReactNode }) {
  if (typeof value !== 'string' || value.length <= MAX_INLINE_LENGTH)
    return <DetailRow label={label} value={value} />;
  return (
    <View className="gap-1">
      <Text variant="secondary">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

/** Who asked, the state, and the value of every field that was filled in. */
export function SummaryCard({ request, detail }: KindDetailProps) {
  const context = useKindContext();
  const { DetailRows } = KINDS[request.kind];
  // A draft can hold invalid values, so only its form shows them.
  const isDraft = request.state === 'draft';
  const fields = detail.fields.filter(({ key }) => !isBlank(detail.data[key]));

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={request.member_name} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text weight="semibold" numberOfLines={2} className="flex-1">
              {request.member_name}
            </Text>
            <Badge {...getRequestStatus(request)} />
          </View>
          <Text variant="secondary">
            {isDraft ? 'Edited' : 'Submitted'}{' '}
            {context.format.formatDateTime(request.submitted_at ?? request.updated_at)}
          </Text>
        </View>
      </View>
      {!isDraft && (DetailRows || fields.length > 0) && (
        <>
          <Divider />
          {DetailRows && <DetailRows request={request} detail={detail} />}
          {fields.map(({ key, label, type }) => {
            const value = detail.data[key];
            const description = FIELD_TYPES[type].describe?.(value, context, detail.labels);
            return <FieldValue key={key} label={label} value={description ?? String(value)} />;
          })}
        </>
      )}
    </Card>
  );
}
