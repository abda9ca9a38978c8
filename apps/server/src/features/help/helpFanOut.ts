import { z } from 'zod';

import { PRIORITY } from '../../jobs/queries';
import type { FanOut } from '../alerts/fanOut';
import { listRecipientIds } from './queries';

const causeSchema = z.object({
  title: z.string(),
  body: z.string(),
  shiftId: z.string(),
  spotId: z.string(),
  helpRequestId: z.string(),
});

export const helpFanOut: FanOut<z.infer<typeof causeSchema>> = {
  task: 'alertHelpers',
  priority: PRIORITY.urgent,
  causeSchema,
  async word(tx, alert) {
    const recipientIds = await listRecipientIds(tx, alert.helpRequestId);
    return recipientIds.map((memberId) => ({ memberId, type: 'helpRequest', ...alert }));
  },
};
