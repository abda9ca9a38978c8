import { aDepartment } from '../server';
import { openTab, tap } from '../steps';

/** Ann holds June 12. */
export async function aCrew({ requiresTradeApproval = false, requiredQuals = [] } = {}) {
  const department = await aDepartment({ requiresTradeApproval });
  const ann = await department.member({ displayName: 'Ann Giver', qualifications: requiredQuals });
  const bo = await department.member({ displayName: 'Bo Picker' });
  const spot = await department.spot({ assigneeId: ann.id, requiredQuals });
  const offer = (terms) => ann.post('/trades', { spotId: spot.id, ...terms });
  return { department, ann, bo, offer };
}

/** Bo has picked up Ann's offer. */
export async function aPendingTrade() {
  const crew = await aCrew({ requiresTradeApproval: true });
  const officer = await crew.department.officer({ displayName: 'Rosa Okafor' });
  const url = `/trades/${(await crew.offer()).id}`;
  await crew.bo.post(`${url}/pick-up`);
  return { ...crew, officer, url };
}

export async function pickUpTheOffer() {
  await openTab('Giveaways');
  await tap('Pick up');
  await tap('Yes, pick up');
}

export async function openApprovals() {
  await openTab('Giveaways');
  await tap(/^Approvals/);
}
