import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Request } from '../../api/schema';
import { Button, IconButton, ListRow, PagedList, Screen, SegmentedControl } from '../../components';
import { useIsOffline, useNameSearch } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { joinParts } from '../../utils/text';
import { ReassignSheet } from '../workflow/components/ReassignSheet';
import { RequestRow } from '../workflow/components/RequestRow';
import { describeProgress, describeWait } from '../workflow/describeRequest';
import { useRequests } from '../workflow/queries';
import { useApprovalFlows } from './queries';
import { describeSteps } from './stepDrafts';

const VIEWS = [
  { value: 'flows', label: 'Flows' },
  { value: 'pending', label: 'Pending requests' },
];

function FlowList() {
  const navigation = useNavigation();
  return (
    <PagedList
      {...useNameSearch(useApprovalFlows(), 'Search flows')}
      getKey={(flow) => flow.id}
      renderItem={(flow) => (
        <ListRow
          title={flow.name}
          subtitle={joinParts(
            describeSteps(flow.steps),
            formatCount(flow.form_names.length, 'form'),
          )}
          icon="git-branch-outline"
          tone="violet"
          onPress={() => navigation.navigate('FlowEditor', { flowId: flow.id })}
        />
      )}
      empty={{
        icon: 'git-branch-outline',
        tone: 'violet',
        title: 'No flows yet',
        message: 'A flow says who approves a request, and in what order.',
      }}
    />
  );
}

function PendingList() {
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
                subtitle={`${joinParts(request.member_name, describeWait(request))}\n${describeProgress(request)}`}
                trailing={false}
              />
            </View>
            <IconButton
              icon="person-add-outline"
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
          message: 'Requests that wait for anyone show here, longest first.',
        }}
      />
      <ReassignSheet request={reassignedRequest} onClose={() => setReassignedRequest(undefined)} />
    </>
  );
}

/** The approval flows, and every pending request by waiting time. */
export function ProcessCentreScreen({ navigation }: ScreenProps<'ProcessCentre'>) {
  const [view, setView] = useState('flows');
  return (
    <Screen
      title="Process centre"
      isScrollable={false}
      footer={
        view === 'flows' && (
          <Button label="New flow" icon="add" onPress={() => navigation.navigate('FlowEditor')} />
        )
      }
    >
      <View className="px-4 pb-3">
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'flows' ? <FlowList /> : <PendingList />}
    </Screen>
  );
}
