import { z } from 'zod';

import { PRIORITY } from '../../jobs/queries';
import type { FanOut } from '../alerts/fanOut';

const causeSchema = z.object({
  recipientIds: z.array(z.string()),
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
  word: (_tx, { recipientIds, ...alert }) =>
    recipientIds.map((memberId) => ({ memberId, type: 'helpRequest', ...alert })),
};
