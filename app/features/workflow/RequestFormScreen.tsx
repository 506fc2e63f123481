import { useState } from 'react';

import type { FormTemplate } from '../../api/schema';
import { QueryScreen, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { TemplateList } from './components/TemplateList';
import { RequestForm } from './form/RequestForm';
import { StoredRequestForm } from './form/StoredRequestForm';
import { KINDS } from './kinds';
import { useFormTemplates } from './queries';
import type { WorkflowParams } from './routes';

const TITLE = 'New request';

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
  const Prefetch = kind && KINDS[kind].Prefetch;
  return (
    <>
      {Prefetch && <Prefetch initialData={initialData} />}
      <QueryScreen title={TITLE} query={query}>
        {() => (
          <Screen title={TITLE} isScrollable={false}>
            <TemplateList query={{ ...query, data: candidates }} onSelect={setTemplate} />
          </Screen>
        )}
      </QueryScreen>
    </>
  );
}

/** Fills in a new request, a draft or a returned request. A kind with several forms asks which. */
export function RequestFormScreen({ route: { params } }: ScreenProps<'RequestForm'>) {
  const { storedRequest } = params;
  if (storedRequest) return <StoredRequestForm key={storedRequest.id} {...storedRequest} />;
  return <NewRequestForm key={params.templateId ?? params.kind} {...params} />;
}
