import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';

import { Button, Icon } from '@/components/atoms';
import { IconLine, InlineRefusal, ListRow } from '@/components/molecules';
import { useAlerts, useAnswerCant } from '@/hooks/alerts/useAlerts';

type Props = { spotId: string };

/** A help request's notification opens this screen, so "Can't" is offered here as well as in the inbox. */
export function HelpAnswer({ spotId }: Props): ReactNode {
  const cant = useAnswerCant();
  const newest = useAlerts().data?.pages[0]?.alerts ?? [];
  const help = newest.find((alert) => alert.spotId === spotId && alert.help !== null)?.help;

  if (help === 'saidCant')
    return <IconLine icon={CircleSlash} text="You said you can't" tone="quiet" />;
  if (help !== 'open') return null;

  return (
    <>
      <ListRow
        leading={<Icon icon={Megaphone} tone="danger" />}
        title="An officer asked for your help"
        trailing={
          <Button
            busy={cant.isBusy}
            disabled={cant.isOffline}
            label="Can't"
            onPress={() => cant.run(spotId)}
            variant="outlined"
          />
        }
      />
      <InlineRefusal error={cant.error} />
    </>
  );
}
