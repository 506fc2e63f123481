import type { Screens } from '../../navigation/types';
import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { JoinScreen } from './JoinScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

export type AuthParams = {
  SignIn: undefined;
  CreateOrganisation: undefined;
  Join: { code?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string; isCodeMailed: boolean };
};

export const authScreens: Screens<AuthParams> = {
  SignIn: SignInScreen,
  CreateOrganisation: CreateOrganisationScreen,
  Join: JoinScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
