import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Card, Column } from '@/components/atoms';
import { FormField, InlineRefusal } from '@/components/molecules';
import { WelcomeScreen } from '@/components/templates';
import { requestNewCode } from '@/data/services/auth';
import { useCodeStep } from '@/hooks/session/useSignIn';
import { useRequest } from '@/hooks/useRequest';
import type { ScreenProps } from '@/navigation/routes';
import { announceSuccess } from '@/utils/announceSuccess';
import { codeBodySchema } from '@rigseat/domain';

const CODE_LENGTH = 6;

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactNode {
  const { challengeId, email } = route.params;
  const verify = useCodeStep();
  const resend = useRequest(requestNewCode);
  const { control, getValues, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(codeBodySchema),
    defaultValues: { challengeId, code: '' },
  });

  const submit = handleSubmit((body) => {
    resend.reset();
    verify.run(body);
  });

  // A code that is pasted or filled in by the phone goes off without another tap.
  function changeCode(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    const isNew = code !== getValues('code');
    setValue('code', code);
    if (isNew && code.length === CODE_LENGTH) void submit();
  }

  function sendAgain(): void {
    verify.reset();
    resend.run(getValues('challengeId'), (answer) => {
      reset({ challengeId: answer.challengeId, code: '' });
      announceSuccess('We sent a new code');
    });
  }

  return (
    <WelcomeScreen
      subtitle={`We sent a code to ${email}. It lasts 10 minutes.`}
      title="Check your e-mail"
    >
      <Card gap="lg">
        <FormField
          autoComplete="one-time-code"
          autoFocus
          control={control}
          keyboardType="number-pad"
          label="Six-digit code"
          name="code"
          onChangeText={changeCode}
        />
        <InlineRefusal error={verify.error ?? resend.error} />
        <Column gap="xs">
          <Button busy={verify.isBusy} label="Verify" onPress={submit} />
          <Button busy={resend.isBusy} label="Send again" onPress={sendAgain} variant="text" />
        </Column>
      </Card>
      <Button label="Back to sign-in" onPress={() => navigation.goBack()} variant="text" />
    </WelcomeScreen>
  );
}
