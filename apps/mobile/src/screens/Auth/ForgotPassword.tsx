import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Card } from '@/components/atoms';
import { BlankSlate, FormField, InlineRefusal } from '@/components/molecules';
import { WelcomeScreen } from '@/components/templates';
import { requestPasswordReset } from '@/data/services/auth';
import { useRequest } from '@/hooks/useRequest';
import type { ScreenProps } from '@/navigation/routes';
import { forgotPasswordBodySchema } from '@rigseat/domain';

import { emailInput } from './emailInput';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const request = useRequest(requestPasswordReset);
  const [sentTo, setSentTo] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordBodySchema),
    defaultValues: route.params,
  });

  const submit = handleSubmit((body) => request.run(body, () => setSentTo(body.email)));

  return (
    <WelcomeScreen
      subtitle="We'll e-mail you a link to choose a new one."
      title="Forgot your password?"
    >
      {sentTo ? (
        <Card>
          <BlankSlate
            hint={`If ${sentTo} has an account, a link is on its way.`}
            icon={MailCheck}
            title="Check your e-mail"
          />
        </Card>
      ) : (
        <Card gap="lg">
          <FormField
            {...emailInput}
            control={control}
            name="email"
            onSubmitEditing={() => void submit()}
            returnKeyType="send"
          />
          <InlineRefusal error={request.error} />
          <Button busy={request.isBusy} label="Send the link" onPress={submit} />
        </Card>
      )}
      <Button label="Back to sign-in" onPress={() => navigation.goBack()} variant="text" />
    </WelcomeScreen>
  );
}
