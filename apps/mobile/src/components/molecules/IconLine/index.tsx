import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { Tone } from '@/assets/theme';
import { AppText, Icon, Row } from '@/components/atoms';

type Props = { icon: LucideIcon; text: string; tone?: Tone };

/** One fact with its icon: a time, a place, a reason. */
export function IconLine({ icon, text, tone }: Props): ReactNode {
  return (
    <Row>
      <Icon icon={icon} tone={tone} />
      <AppText tone={tone} variant="label">
        {text}
      </AppText>
    </Row>
  );
}
