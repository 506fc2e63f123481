import { useState } from 'react';

import type { Request } from '../../api/schema';
import {
  Card,
  CommentInput,
  QueryScreen,
  QueryState,
  Screen,
  SectionHeader,
} from '../../components';
import { useApi, useIsOffline } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { ShareToChatButton } from '../chat/components/ShareToChatButton';
import { ChainTimeline } from './components/ChainTimeline';
import { DecisionNotice } from './components/DecisionNotice';
import { ReassignSheet } from './components/ReassignSheet';
import { CommentSheet, type CommentAction } from './detail/CommentSheet';
import { DetailActions, hasActions } from './detail/DetailActions';
import { History } from './detail/History';
import { RequestSkeleton } from './detail/RequestSkeleton';
import { SummaryCard } from './detail/SummaryCard';
import type { KindDetailProps } from './kindDefinition';
import { KINDS } from './kinds';
import { useRequest } from './queries';

function SubmittedSections({ request, detail }: KindDetailProps) {
  const api = useApi();
  const isOffline = useIsOffline();
  const [reassignedRequest, setReassignedRequest] = useState<Request>();
  const { DetailSection } = KINDS[request.kind];
  const canReassign = detail.allowed_operations.includes('reassign') && !isOffline;
  const postComment = (comment: string, id: string) =>
    api.post('/requests/{id}/comments', { path: { id: request.id }, body: { id, comment } });

  return (
    <>
      {DetailSection && <DetailSection request={request} detail={detail} />}
      <SectionHeader
        title="Approval chain"
        action={
          canReassign
            ? { label: 'Reassign', onPress: () => setReassignedRequest(request) }
            : undefined
        }
      />
      <Card>
        <ChainTimeline chain={detail.chain} request={request} />
      </Card>
      <History detail={detail} />
      <CommentInput submit={postComment} />
      <ReassignSheet request={reassignedRequest} onClose={() => setReassignedRequest(undefined)} />
    </>
  );
}

/** One request: its fields, what an approver needs to decide, its chain and its history. */
export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>) {
  const query = useRequest(route.params.id);
  const [prompt, setPrompt] = useState<{
    action: CommentAction;
    request: Request;
    isOpen: boolean;
  }>();

  function renderDetail(props: KindDetailProps) {
    const { request } = props;
    // A leave title names the type. Any other can be long, and the summary card covers it.
    const title = request.kind === 'leave' ? request.title : request.template_name;
    return (
      <Screen
        key={request.id}
        title={title}
        action={
          request.state !== 'draft' && (
            <ShareToChatButton card={{ type: 'request', id: request.id }} />
          )
        }
        onRefresh={query.refetch}
        footer={
          hasActions(props) && (
            <DetailActions
              {...props}
              onAskComment={(action) => setPrompt({ action, request, isOpen: true })}
            />
          )
        }
      >
        <DecisionNotice request={request} />
        <QueryState query={query}>{() => <SummaryCard {...props} />}</QueryState>
        {request.state !== 'draft' && <SubmittedSections {...props} />}
        {prompt?.request.id === request.id && (
          <CommentSheet {...prompt} onClose={() => setPrompt({ ...prompt, isOpen: false })} />
        )}
      </Screen>
    );
  }

  return (
    <QueryScreen title="Request" query={query} skeleton={<RequestSkeleton />}>
      {(request) => request.detail && renderDetail({ request, detail: request.detail })}
    </QueryScreen>
  );
}
