import { object } from 'yup';

import {
  Button,
  EmailField,
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  SubmitButton,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { emailSchema } from '../../utils/validation';
import { useServerInfo } from '../organisation/queries';

const SCHEMA = object({ email: emailSchema });

/** Mails a reset code, or points to an admin when the server sends no mail. */
export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const api = useApi();
  const serverInfo = useServerInfo();
  const form = useApiForm({
    initialValues: { email: route.params?.email ?? '' },
    schema: SCHEMA,
    submit: (body) => api.post('/auth/password-reset', { body }),
    onSuccess: (_, { email }) =>
      navigation.navigate('ResetPassword', { email, isCodeMailed: true }),
    shouldConfirmLeave: false,
  });
  const enterCode = {
    label: 'I have a code',
    onPress: () => navigation.navigate('ResetPassword', { ...form.values, isCodeMailed: false }),
  };
  const canSendMail = serverInfo.data?.email_enabled;

  return (
    <Screen
      title="Forgot password"
      footer={canSendMail && <SubmitButton form={form} label="Email me a code" />}
    >
      <QueryState query={serverInfo} skeleton={<Skeleton className="h-48 rounded-card" />}>
        {() =>
          canSendMail ? (
            <>
              <EmptyState
                icon="mail-unread-outline"
                title="Reset it by email"
                message="We’ll send you a code to set a new password."
              />
              <EmailField label="Work email" onSubmit={form.submit} {...form.bindField('email')} />
              <Button {...enterCode} variant="text" />
            </>
          ) : (
            <EmptyState
              icon="key-outline"
              title="Ask your admin for a code"
              message="They can create a reset code from your page under Members."
              action={enterCode}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
