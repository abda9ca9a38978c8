import { aDepartment } from '../../../../test/harness';

/** A giver's open offer of June 12, 07:00 to 19:00, and a member who may pick it up. */
export async function anOffer(settings = {}) {
  const department = await aDepartment(settings);
  const [giver, picker] = [await department.member(), await department.member()];
  const spot = await department.spotHeldBy(giver);
  const { body } = await giver.post('/trades', { spotId: spot.id }).expect(200);
  return { department, giver, picker, spot, offer: body, trade: `/trades/${body.id}` };
}

export async function aPendingTrade() {
  const offer = await anOffer({ requiresTradeApproval: true });
  const officer = await offer.department.officer();
  await offer.picker.post(`${offer.trade}/pick-up`).expect(200);
  return { ...offer, officer, decision: { toMemberId: offer.picker.id, reason: 'Too many hours' } };
}
