import { useState } from 'react';
import { View } from 'react-native';

import type { Request } from '../../../api/schema';
import { Button, PagedList, Text } from '../../../components';
import { useIsOffline } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import { ReassignSheet } from '../../workflow/components/ReassignSheet';
import { RequestRow } from '../../workflow/components/RequestRow';
import { formatWaitTime } from '../../workflow/describeRequest';
import { useRequests } from '../../workflow/queries';

function PendingRequestRow({ request, onReassign }: { request: Request; onReassign: () => void }) {
  const isOffline = useIsOffline();
  const waitTime = formatWaitTime(request);
  return (
    <View>
      <RequestRow
        request={request}
        subtitle={joinParts(request.member_name, waitTime && `waiting ${waitTime}`)}
        trailing={false}
      />
      <View className="-mt-3 flex-row items-center gap-2 pl-[52px]">
        <Text variant="secondary" numberOfLines={2} className="flex-1">
          {`With ${request.approver_names.join(', ')}`}
        </Text>
        <Button
          label="Reassign"
          accessibleLabel={`Reassign ${request.title}`}
          variant="text"
          isCompact
          isDisabled={isOffline}
          onPress={onReassign}
        />
      </View>
    </View>
  );
}

/** Every pending request, longest wait first, with a button to reassign it. */
export function PendingRequestList() {
  const [search, setSearch] = useState('');
  const [reassignedRequest, setReassignedRequest] = useState<Request>();
  return (
    <>
      <PagedList
        query={useRequests({ view: 'all_pending', q: search || undefined })}
        search={{ placeholder: 'Search requests', onSearch: setSearch }}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <PendingRequestRow request={request} onReassign={() => setReassignedRequest(request)} />
        )}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'green',
          title: 'Nothing pending',
          message: 'Requests that wait for anyone show here.',
        }}
      />
      <ReassignSheet request={reassignedRequest} onClose={() => setReassignedRequest(undefined)} />
    </>
  );
}
