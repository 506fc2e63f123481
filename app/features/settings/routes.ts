import type { Screens } from '../../navigation/types';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ProfileScreen } from './ProfileScreen';

export type SettingsParams = {
  Profile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: Screens<SettingsParams> = {
  Profile: ProfileScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};
