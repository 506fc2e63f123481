import type { Screens } from '../../navigation/types';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ProfileScreen } from './ProfileScreen';

export type SettingsParams = {
  Profile: undefined;
  ChangePassword: undefined;
};

export const settingsScreens: Screens<SettingsParams> = {
  Profile: ProfileScreen,
  ChangePassword: ChangePasswordScreen,
};
