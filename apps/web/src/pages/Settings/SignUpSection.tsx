import { ArrowLeftRight } from 'lucide-react';
import type { ReactNode } from 'react';

import { SectionCard } from '@/components/molecules';

import { NumberSetting, SwitchSetting } from './SettingRows';
import type { SectionProps } from './settingsForm';

export function SignUpSection({ control }: SectionProps): ReactNode {
  return (
    <SectionCard icon={ArrowLeftRight} title="Sign-ups and trades">
      <SwitchSetting
        control={control}
        description="A shift that is picked up stays the giver's until an officer approves."
        label="Officers approve trades"
        name="requiresTradeApproval"
      />
      <NumberSetting
        control={control}
        description="Members may withdraw until this long before a shift. Left empty, a shift is theirs until they give it away."
        label="Withdraw cut-off"
        name="withdrawCutoffHours"
        placeholder="Off"
        unit="hours"
      />
      <SwitchSetting
        control={control}
        description="Members may take or give away some of a spot's hours."
        label="Allow part shifts"
        name="allowsPartShifts"
      />
      <NumberSetting
        control={control}
        description="Applies where part shifts are allowed."
        label="Shortest part"
        name="minPartMinutes"
        unit="min"
      />
    </SectionCard>
  );
}
