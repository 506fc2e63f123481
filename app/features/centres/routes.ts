export type CentresParams = {
  ModelCentre: undefined;
  FormBuilder: { templateId?: string } | undefined;
  ProcessCentre: undefined;
  FlowEditor: { flowId?: string } | undefined;
};

export const centresScreens = {};
