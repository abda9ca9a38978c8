import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppText, Button, Card, Column, IconButton } from '@/components/atoms';
import { FormField, InlineRefusal } from '@/components/molecules';
import { WelcomeScreen } from '@/components/templates';
import { usePasswordStep } from '@/hooks/session/useSignIn';
import type { ScreenProps } from '@/navigation/routes';
import { loginBodySchema } from '@rigseat/domain';

import { emailInput } from './emailInput';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const signIn = usePasswordStep();
  const [showsPassword, setShowsPassword] = useState(false);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginBodySchema),
    defaultValues: { email: '', password: '' },
  });

  const submit = handleSubmit((body) => {
    signIn.run(body, (answer) => {
      if (answer.status !== 'mfa_required') return;
      navigation.navigate('SignInCode', { challengeId: answer.challengeId, email: body.email });
    });
  });

  return (
    <WelcomeScreen subtitle="Shifts for fire and EMS crews" title="Rigseat">
      <Card gap="lg">
        <FormField
          {...emailInput}
          control={control}
          name="email"
          onSubmitEditing={() => setFocus('password')}
          returnKeyType="next"
          submitBehavior="submit"
        />
        <FormField
          accessory={
            <IconButton
              icon={showsPassword ? EyeOff : Eye}
              label={showsPassword ? 'Hide password' : 'Show password'}
              onPress={() => setShowsPassword(!showsPassword)}
              tone="quiet"
            />
          }
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          control={control}
          label="Password"
          name="password"
          onSubmitEditing={() => void submit()}
          returnKeyType="go"
          secureTextEntry={!showsPassword}
        />
        <InlineRefusal error={signIn.error} />
        <Column gap="xs">
          <Button busy={signIn.isBusy} label="Sign in" onPress={submit} />
          <Button
            label="Forgot password?"
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
            variant="text"
          />
        </Column>
      </Card>
      <AppText centered tone="quiet" variant="caption">
        New here? Your department sends the invitation.
      </AppText>
    </WelcomeScreen>
  );
}
