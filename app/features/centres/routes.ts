import type { Screens } from '../../navigation/types';
import { restrictToAdmins } from '../organisation/restrictToAdmins';
import { FlowEditorScreen } from './FlowEditorScreen';
import { FormBuilderScreen } from './FormBuilderScreen';
import { ModelCentreScreen } from './ModelCentreScreen';
import { ProcessCentreScreen } from './ProcessCentreScreen';

export type CentresParams = {
  ModelCentre: undefined;
  FormBuilder: { templateId?: string } | undefined;
  ProcessCentre: undefined;
  FlowEditor: { flowId?: string } | undefined;
};

export const centresScreens: Screens<CentresParams> = {
  ModelCentre: restrictToAdmins(ModelCentreScreen),
  FormBuilder: restrictToAdmins(FormBuilderScreen),
  ProcessCentre: restrictToAdmins(ProcessCentreScreen),
  FlowEditor: restrictToAdmins(FlowEditorScreen),
};
