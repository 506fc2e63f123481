import type { ExpenseItemInput, RequestKind } from '../../api/schema';
import type { RequestData } from './kindDefinition';

export type WorkflowParams = {
  NewRequest: undefined;
  /** Takes one of `templateId`, `kind` and `requestId`, which names a draft or a returned request. */
  RequestForm: {
    templateId?: string;
    kind?: RequestKind;
    requestId?: string;
    initialData?: RequestData;
    initialItems?: ExpenseItemInput[];
  };
  RequestDetail: { id: string };
};

export const workflowScreens = {};
