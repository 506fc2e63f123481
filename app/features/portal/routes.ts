import type { Screens } from '../../navigation/types';
import { CollaborationCentreScreen } from './CollaborationCentreScreen';
import { ServiceCentreScreen } from './ServiceCentreScreen';
import { ShortcutsScreen } from './ShortcutsScreen';

export type PortalParams = {
  CollaborationCentre: { shouldFocusSearch?: boolean } | undefined;
  ServiceCentre: undefined;
  Shortcuts: undefined;
};

export const portalScreens: Screens<PortalParams> = {
  CollaborationCentre: CollaborationCentreScreen,
  ServiceCentre: ServiceCentreScreen,
  Shortcuts: ShortcutsScreen,
};
