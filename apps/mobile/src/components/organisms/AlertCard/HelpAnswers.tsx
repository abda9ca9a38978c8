import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import { ButtonPair, IconLine, InlineRefusal } from '@/components/molecules';
import { useAnswerCant } from '@/hooks/alerts/useAlerts';
import { useSignUp } from '@/hooks/shifts/useSignUp';
import type { Alert } from '@rigseat/domain';

type Props = { help: Alert['help']; spotId: string; onAnswered: () => void };

export function HelpAnswers({ help, spotId, onAnswered }: Props): ReactNode {
  const signUp = useSignUp();
  const cant = useAnswerCant();
  if (help === 'yours')
    return <IconLine icon={CircleCheck} text="You took this spot" tone="success" />;

  const yes = {
    label: 'Sign up',
    busy: signUp.isBusy,
    disabled: signUp.isOffline || cant.isBusy,
    onPress: () => signUp.run({ spotId }, onAnswered),
  };
  const no = {
    label: "Can't",
    busy: cant.isBusy,
    disabled: cant.isOffline || signUp.isBusy,
    onPress: () => cant.run(spotId, onAnswered),
  };

  return (
    <>
      {help === 'open' && <ButtonPair no={no} yes={yes} />}
      {help === 'saidCant' && (
        <>
          <IconLine icon={CircleSlash} text="You said you can't" tone="quiet" />
          <Button {...yes} label="Sign up after all" variant="outlined" />
        </>
      )}
      {help === 'closed' && <IconLine icon={CircleSlash} text="No longer open" tone="quiet" />}
      <InlineRefusal error={signUp.error ?? cant.error} />
    </>
  );
}
