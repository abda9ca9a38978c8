import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms';
import { BottomSheet, FormField, InlineRefusal, SpotTitle } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import type { PendingTrade } from '@/data/services/trades';
import { useDeclineTrade } from '@/hooks/trades/useTradeWrites';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { declineBodySchema } from '@rigseat/domain';

type Props = { trade: PendingTrade; onClose: () => void };

export function DeclineSheet({ trade, onClose }: Props): ReactNode {
  const { timezone } = useDepartment();
  const decline = useDeclineTrade();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(declineBodySchema),
    defaultValues: { toMemberId: trade.toMemberId, reason: '' },
  });
  const discard = useDiscardQuestion(formState.isDirty);

  return (
    <>
      <BottomSheet
        footer={
          <>
            <InlineRefusal error={decline.error} />
            <Button
              busy={decline.isBusy}
              disabled={decline.isOffline}
              label="Decline trade"
              onPress={handleSubmit((body) => decline.run({ ...body, tradeId: trade.id }, onClose))}
              variant="danger"
            />
          </>
        }
        onClose={() => discard.askBefore(onClose)}
        title="Decline this trade?"
      >
        <FormField
          control={control}
          hint={`${trade.toName} and ${trade.fromName} will read this.`}
          label="Reason"
          multiline
          name="reason"
        />
        <SpotTitle
          detail={`${trade.fromName} keeps the shift, and it goes back on offer.`}
          spot={trade.spot}
          zone={timezone}
        />
      </BottomSheet>
      {discard.dialog}
    </>
  );
}
