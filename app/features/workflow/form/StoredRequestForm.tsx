import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { FormTemplate, Request } from '../../../api/schema';
import { EmptyState, QueryScreen, Screen } from '../../../components';
import { KINDS } from '../kinds';
import { useFormTemplate, useRequest } from '../queries';
import { RequestForm } from './RequestForm';
import type { StoredRequestParams } from './storedRequestParams';

const TITLE = 'Edit request';

interface LoadedRequestFormProps {
  initialRequest: Request;
  templateQuery: UseQueryResult<FormTemplate>;
}

function LoadedRequestForm({ initialRequest, templateQuery }: LoadedRequestFormProps) {
  // Submitting changes the request while this screen is still closing.
  const [request] = useState(initialRequest);
  const { detail } = request;

  if (!detail?.allowed_operations.includes('edit')) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="paper-plane-outline"
          title="Already submitted"
          message="You can follow this request in Requests."
        />
      </Screen>
    );
  }
  const items = detail.items.map(({ is_duplicate, ...item }) => item);
  return (
    <QueryScreen title={TITLE} query={templateQuery}>
      {(template) => (
        <RequestForm
          template={template}
          request={request}
          initialContent={{ data: detail.data, items }}
          labels={detail.labels}
        />
      )}
    </QueryScreen>
  );
}

/** The form of a draft or returned request. */
export function StoredRequestForm({ id, template_id, kind, start_date }: StoredRequestParams) {
  const query = useRequest(id);
  const templateQuery = useFormTemplate(template_id);
  // The cached request can be older than the last saved draft.
  const request = query.isFetchedAfterMount ? query.data : undefined;
  const { Prefetch } = KINDS[kind];
  return (
    <>
      {Prefetch && !request && <Prefetch initialData={{ date: start_date }} />}
      <QueryScreen title={TITLE} query={{ ...query, data: request }}>
        {(loaded) => <LoadedRequestForm initialRequest={loaded} templateQuery={templateQuery} />}
      </QueryScreen>
    </>
  );
}
