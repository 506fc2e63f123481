import { useState } from 'react';
import { View } from 'react-native';

import type { Request } from '../../../api/schema';
import { IconButton, PagedList } from '../../../components';
import { useIsOffline } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import { ReassignSheet } from '../../workflow/components/ReassignSheet';
import { RequestRow } from '../../workflow/components/RequestRow';
import { formatWaitTime } from '../../workflow/describeRequest';
import { useRequests } from '../../workflow/queries';

/** "With Ana Ortiz for 2 days" */
function describeDelay(request: Request): string {
  const waitTime = formatWaitTime(request);
  const approvers = `With ${request.approver_names.join(', ')}`;
  return waitTime ? `${approvers} for ${waitTime}` : approvers;
}

/** Every pending request, longest wait first, with a button to reassign it. */
export function PendingRequestList() {
  const isOffline = useIsOffline();
  const [search, setSearch] = useState('');
  const [reassignedRequest, setReassignedRequest] = useState<Request>();
  return (
    <>
      <PagedList
        query={useRequests({ view: 'all_pending', q: search || undefined })}
        search={{ placeholder: 'Search requests', onSearch: setSearch }}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <View className="-mr-2 flex-row items-center">
            <View className="flex-1">
              <RequestRow
                request={request}
                subtitle={joinParts(`From ${request.member_name}`, describeDelay(request))}
                trailing={false}
              />
            </View>
            <IconButton
              icon="arrow-redo-outline"
              label={`Reassign ${request.member_name}’s ${request.template_name}`}
              variant="plain"
              color="blue"
              isDisabled={isOffline}
              onPress={() => setReassignedRequest(request)}
            />
          </View>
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
