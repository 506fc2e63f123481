import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import { Button, EmailField, PasswordField, Screen, SubmitButton, Text } from '../../components';
import { useApiForm, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useTheme, WELCOME_GRADIENTS } from '../../theme';
import { emailSchema } from '../../utils/validation';

const SCHEMA = object({ email: emailSchema, password: string().required('Enter your password') });

/** The first screen of a signed-out user. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { api, sessionStore } = useRuntime();
  const { scheme } = useTheme();
  const form = useApiForm({
    initialValues: { email: '', password: '' },
    schema: SCHEMA,
    submit: (body) => api.post('/auth/login', { body }),
    onSuccess: sessionStore.getState().signIn,
    shouldConfirmLeave: false,
  });

  return (
    <Screen
      header={null}
      background={
        <LinearGradient colors={WELCOME_GRADIENTS[scheme]} style={StyleSheet.absoluteFill} />
      }
    >
      <View className="gap-4 px-2 pt-10">
        <Image
          source={require('../../../assets/logo.png')}
          accessibilityLabel="Daymark"
          style={styles.logo}
        />
        <View className="mb-2 gap-1">
          <Text variant="hero" role="heading">
            Welcome back
          </Text>
          <Text variant="section" weight="regular" color="muted">
            Sign in to clock in, see your shifts and keep work moving.
          </Text>
        </View>
        <EmailField label="Work email" {...form.bindField('email')} />
        <PasswordField label="Password" onSubmit={form.submit} {...form.bindField('password')} />
        <Button
          label="Forgot password?"
          variant="text"
          isCompact
          className="-my-2 self-end"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
        />
        <SubmitButton form={form} label="Sign in" />
        <View className="mt-4 gap-3">
          <Text variant="label" weight="regular" color="muted" className="text-center">
            New to Daymark?
          </Text>
          <Button
            label="Join with an invite code"
            icon="key-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Join')}
          />
          <Button
            label="Create an organisation"
            icon="business-outline"
            variant="secondary"
            onPress={() => navigation.navigate('CreateOrganisation')}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { width: 64, height: 64, borderRadius: 16 } });
