import type { ReactNode } from 'react';

import { Pill } from '@/components/atoms';
import { useSession } from '@/context/SessionContext';
import { useToday } from '@/hooks/useToday';
import { expiresSoon, formatDate, type Qualification } from '@rigseat/domain';
import type { Member } from '@rigseat/domain/admin';

type Props = { member: Member };

function HeldPill({
  member,
  held,
  today,
}: Props & { held: Qualification; today: string }): ReactNode {
  const { key, name, needsCertification } = held;
  const expiresOn = member.certifications.find(
    ({ qualification }) => qualification === key,
  )?.expiresOn;

  if (!expiresOn && needsCertification) return <Pill tone="danger">{name} · not on file</Pill>;
  if (!expiresOn || !expiresSoon(expiresOn, today)) return <Pill tone="accent">{name}</Pill>;
  if (expiresOn < today) return <Pill tone="danger">{name} · expired</Pill>;
  return (
    <Pill tone="warning">
      {name} · to {formatDate(expiresOn, 'monthAndDay')}
    </Pill>
  );
}

export function QualificationPills({ member }: Props): ReactNode {
  const { qualifications } = useSession().department;
  const today = useToday();
  return qualifications
    .filter(({ key }) => member.qualifications.includes(key))
    .map((held) => <HeldPill held={held} key={held.key} member={member} today={today} />);
}
