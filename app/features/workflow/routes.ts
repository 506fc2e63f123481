import type { ExpenseItemInput, RequestKind } from '../../api/schema';
import type { Screens } from '../../navigation/types';
import type { StoredRequestParams } from './form/storedRequestParams';
import type { RequestData } from './kindDefinition';
import { NewRequestScreen } from './NewRequestScreen';
import { RequestDetailScreen } from './RequestDetailScreen';
import { RequestFormScreen } from './RequestFormScreen';

export type WorkflowParams = {
  NewRequest: undefined;
  /** Takes one of `templateId`, `kind` and `storedRequest`. */
  RequestForm: {
    templateId?: string;
    kind?: RequestKind;
    storedRequest?: StoredRequestParams;
    initialData?: RequestData;
    initialItems?: ExpenseItemInput[];
    /** The names of the ids in `initialData`. */
    initialLabels?: Record<string, string>;
  };
  RequestDetail: { id: string };
};

export const workflowScreens: Screens<WorkflowParams> = {
  NewRequest: NewRequestScreen,
  RequestForm: RequestFormScreen,
  RequestDetail: RequestDetailScreen,
};
