import { useState } from 'react';

import type { FormTemplate, Request } from '../../../api/schema';
import { EmptyState, QueryScreen, Screen } from '../../../components';
import { useFormTemplate, useFormTemplates, useRequest } from '../queries';
import { RequestForm } from './RequestForm';

const TITLE = 'Edit request';

interface LoadedRequestFormProps {
  initialRequest: Request;
  activeTemplates: FormTemplate[];
}

function LoadedRequestForm({ initialRequest, activeTemplates }: LoadedRequestFormProps) {
  // Submitting changes the request while this screen is still closing.
  const [request] = useState(initialRequest);
  const { detail, template_id } = request;
  // Held in state, so that the input survives if an admin archives the form meanwhile.
  const [template, setTemplate] = useState<FormTemplate>();
  const activeTemplate = activeTemplates.find(({ id }) => id === template_id);
  if (activeTemplate && activeTemplate !== template) setTemplate(activeTemplate);
  const archivedQuery = useFormTemplate(template_id, { enabled: !activeTemplate });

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
    <QueryScreen title={TITLE} query={{ ...archivedQuery, data: template ?? archivedQuery.data }}>
      {(loadedTemplate) => (
        <RequestForm
          template={loadedTemplate}
          request={request}
          initialContent={{ data: detail.data, items }}
          labels={detail.labels}
        />
      )}
    </QueryScreen>
  );
}

/** The form of the draft or returned request with `id`. */
export function StoredRequestForm({ id }: { id: string }) {
  const query = useRequest(id);
  const templates = useFormTemplates();
  // The cached request can be older than the last saved draft.
  const isLoaded =
    query.isFetchedAfterMount && (templates.data !== undefined || templates.isFetched);
  return (
    <QueryScreen title={TITLE} query={{ ...query, data: isLoaded ? query.data : undefined }}>
      {(request) => (
        <LoadedRequestForm initialRequest={request} activeTemplates={templates.data ?? []} />
      )}
    </QueryScreen>
  );
}
