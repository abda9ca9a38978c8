import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import IdCard from 'lucide-react-native/icons/id-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Tone } from '@/assets/theme';
import type { AlertType } from '@rigseat/domain';

export const alertLooks: Record<AlertType, { icon: LucideIcon; tone: Tone }> = {
  reminder: { icon: AlarmClock, tone: 'accent' },
  openSpot: { icon: CalendarPlus, tone: 'success' },
  helpRequest: { icon: Megaphone, tone: 'danger' },
  tradeUpdate: { icon: ArrowLeftRight, tone: 'warning' },
  scheduleChange: { icon: CalendarClock, tone: 'accent' },
  certification: { icon: IdCard, tone: 'warning' },
  equipment: { icon: Wrench, tone: 'warning' },
};
