import { Clock } from 'lucide-react';
import type { ReactNode } from 'react';

import { SectionCard } from '@/components/molecules';

import { NumberSetting } from './SettingRows';
import type { SectionProps } from './settingsForm';

export function HoursSection({ control }: SectionProps): ReactNode {
  return (
    <SectionCard icon={Clock} title="Hours">
      <NumberSetting
        control={control}
        description="How long before a shift members may clock in."
        label="Clock-in window"
        name="clockInWindowMin"
        unit="min"
      />
      <NumberSetting
        control={control}
        description="The longest run of station duty. Home Shifts don't count, and an officer can override it with a reason."
        label="Most hours in a row"
        name="maxConsecutiveHours"
        placeholder="Off"
        unit="hours"
      />
      <NumberSetting
        control={control}
        description="Time off that follows a run as long as the limit above."
        label="Rest after the limit"
        name="minRestHours"
        placeholder="Off"
        unit="hours"
      />
      <NumberSetting
        control={control}
        description="Members see their hours against it, and the hours report shows who is short."
        label="Monthly minimum"
        name="monthlyMinimumHours"
        placeholder="Off"
        unit="hours"
      />
    </SectionCard>
  );
}
