import { useState } from 'react';
import { View } from 'react-native';

import type { Asset, AssetLoan, Member } from '../../../api/schema';
import {
  Button,
  Card,
  DetailRow,
  DetailSkeleton,
  IconButton,
  isAccessDenied,
  QueryState,
  RemoveButton,
  Screen,
  SectionHeader,
  Text,
  Timeline,
  type TimelineItem,
} from '../../../components';
import { useApi, useApiAction, useFormat, useIsOffline, useMember } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { formatDate, type ZonedFormat } from '../../../utils/dates';
import { hasPermission } from '../../../utils/permissions';
import { joinParts } from '../../../utils/text';
import { MemberSheet } from '../../organisation/components/MemberSheet';
import { useAsset } from '../queries';
import { AssetBadge } from './AssetBadge';

function toTimelineItem(loan: AssetLoan, { toDate }: ZonedFormat): TimelineItem {
  const { member, issued_at, returned_at, return_note } = loan;
  const formatDay = (instant: string) => formatDate(toDate(instant), 'full');
  return {
    id: `${member.id} ${issued_at}`,
    icon: returned_at ? 'return-down-back-outline' : 'person-outline',
    tone: returned_at ? 'grey' : 'blue',
    title: member.name,
    subtitle: joinParts(
      `Issued ${formatDay(issued_at)}`,
      returned_at && `Returned ${formatDay(returned_at)}`,
    ),
    detail: return_note ? <Text>{return_note}</Text> : undefined,
  };
}

function AssetDetails({ asset }: { asset: Asset }) {
  const { name, tag, note, holder, history = [] } = asset;
  const format = useFormat();
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Text variant="heading" role="heading" className="flex-1">
            {name}
          </Text>
          <AssetBadge asset={asset} />
        </View>
        {holder && <DetailRow label="Held by" value={holder.name} />}
        {tag !== '' && <DetailRow label="Tag" value={tag} />}
        {note !== '' && <DetailRow label="Note" value={note} />}
      </Card>
      <SectionHeader title="History" />
      <Card>
        {history.length > 0 ? (
          <Timeline items={history.map((loan) => toTimelineItem(loan, format))} />
        ) : (
          <Text color="muted">It has never been issued.</Text>
        )}
      </Card>
    </>
  );
}

function IssueButton({ id }: { id: string }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const issue = useApiAction({
    request: (member_id: string) =>
      api.post('/assets/{id}/issue', { path: { id }, body: { member_id } }),
    successMessage: 'Asset issued',
  });

  function handleSelect(member: Member) {
    setIsOpen(false);
    void issue.run(member.id);
  }

  return (
    <>
      <Button
        label="Issue to someone"
        isLoading={issue.isPending}
        isDisabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <MemberSheet
        title="Issue to"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        selectedIds={[]}
        onSelect={handleSelect}
      />
    </>
  );
}

/** One asset and who has held it. hr and admins issue it and take it back. */
export function AssetScreen({ navigation, route }: ScreenProps<'Asset'>) {
  const { id } = route.params;
  const api = useApi();
  const query = useAsset(id);
  const canEdit = hasPermission(useMember(), 'hr') && !isAccessDenied(query.error);
  const asset = canEdit ? query.data : undefined;

  return (
    <Screen
      title="Asset"
      onRefresh={query.refetch}
      action={
        asset && (
          <IconButton
            icon="create-outline"
            label="Edit asset"
            onPress={() => navigation.navigate('AssetForm', { asset })}
          />
        )
      }
      footer={
        asset &&
        (asset.holder ? (
          <Button
            label="Record a return"
            onPress={() => navigation.navigate('AssetReturn', { asset })}
          />
        ) : (
          <IssueButton id={id} />
        ))
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(data) => <AssetDetails asset={data} />}
      </QueryState>
      {asset && !asset.holder && (
        <RemoveButton
          verb="Archive"
          noun="asset"
          message="It leaves the register and can no longer be issued."
          request={() => api.delete('/assets/{id}', { path: { id } })}
        />
      )}
    </Screen>
  );
}
