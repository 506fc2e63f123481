import { useState } from 'react';

import type { FormTemplate, Request } from '../../api/schema';
import { EmptyState, QueryScreen, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { TemplateList } from './components/TemplateList';
import { RequestForm } from './form/RequestForm';
import { useFormTemplate, useFormTemplates, useRequest } from './queries';
import type { WorkflowParams } from './routes';

const NEW_TITLE = 'New request';
const EDIT_TITLE = 'Edit request';

function NewRequestForm({
  templateId,
  kind,
  initialData = {},
  initialItems = [],
  initialLabels,
}: WorkflowParams['RequestForm']) {
  const query = useFormTemplates();
  // Held in state, so that the input survives if an admin archives the form meanwhile.
  const [template, setTemplate] = useState<FormTemplate>();
  const chosenId = template?.id ?? templateId;
  const candidates = query.data?.filter((candidate) =>
    chosenId ? candidate.id === chosenId : candidate.kind === kind,
  );
  if (candidates?.length === 1 && candidates[0] !== template) setTemplate(candidates[0]);

  if (template) {
    return (
      <RequestForm
        template={template}
        initialContent={{ data: initialData, items: initialItems }}
        labels={initialLabels}
      />
    );
  }
  return (
    <QueryScreen title={NEW_TITLE} query={query}>
      {() => (
        <Screen title={NEW_TITLE} isScrollable={false}>
          <TemplateList query={{ ...query, data: candidates }} onSelect={setTemplate} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function LoadedRequestForm({ initialRequest }: { initialRequest: Request }) {
  // Submitting changes the request while this screen is still closing.
  const [request] = useState(initialRequest);
  const templateQuery = useFormTemplate(request.template_id);
  const { detail } = request;

  if (!detail?.allowed_operations.includes('edit')) {
    return (
      <Screen title={EDIT_TITLE}>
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
    <QueryScreen title={EDIT_TITLE} query={templateQuery}>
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

function StoredRequestForm({ id }: { id: string }) {
  const query = useRequest(id);
  // The cached request can be older than the last saved draft.
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <QueryScreen title={EDIT_TITLE} query={{ ...query, data }}>
      {(request) => <LoadedRequestForm initialRequest={request} />}
    </QueryScreen>
  );
}

/** Fills in a new request, a draft or a returned request. A kind with several forms asks which. */
export function RequestFormScreen({ route: { params } }: ScreenProps<'RequestForm'>) {
  if (params.requestId) return <StoredRequestForm key={params.requestId} id={params.requestId} />;
  return <NewRequestForm key={params.templateId ?? params.kind} {...params} />;
}
