import type { TradeIntent } from '@/utils/trades/intent';
import { type Department, describeSpot } from '@rigseat/domain';

type Question = { title: string; message: string; confirmLabel: string };

export function questionFor({ action, trade }: TradeIntent, department: Department): Question {
  const shift = describeSpot(trade.spot, department.timezone);

  switch (action) {
    case 'pick-up': {
      const when = department.requiresTradeApproval ? 'once an officer approves' : 'right away';
      if (!trade.returnSpot) {
        const message = `${shift}.\n\nIt becomes yours ${when}.`;
        return { title: 'Pick up this shift?', message, confirmLabel: 'Yes, pick up' };
      }
      const given = describeSpot(trade.returnSpot, department.timezone);
      const message = `You take ${shift}.\n\nYou give ${given}.\n\nBoth change hands ${when}.`;
      return { title: 'Swap these shifts?', message, confirmLabel: 'Yes, swap' };
    }
    case 'turn-down': {
      const message = `${shift}.\n\nThe offer ends, and they keep the shift.`;
      return { title: 'Turn this offer down?', message, confirmLabel: 'Yes, turn down' };
    }
    case 'back-out': {
      const message = `${shift}.\n\nIt goes back on offer.`;
      return { title: 'Back out of this trade?', message, confirmLabel: 'Yes, back out' };
    }
    case 'cancel': {
      const message = `${shift}.\n\nThe shift stays yours.`;
      return { title: 'Cancel your offer?', message, confirmLabel: 'Yes, cancel offer' };
    }
  }
}
