import { notifications } from '@mantine/notifications';
import { Check } from 'lucide-react';

/** Only for success. A refusal stays beside what was refused, in an `InlineRefusal`. */
export function announceSuccess(message: string): void {
  notifications.clean();
  notifications.show({
    title: message,
    message: null,
    role: 'status',
    color: 'success',
    icon: <Check size={16} strokeWidth={3} />,
    radius: 'lg',
    p: 'md',
    withBorder: true,
    withCloseButton: false,
  });
}
