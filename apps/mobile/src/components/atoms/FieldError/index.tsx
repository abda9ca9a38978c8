import type { ReactNode } from 'react';

import { AppText } from '../AppText';

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactNode {
  if (message === undefined) return null;

  // Text, unlike View, ignores aria-live on a phone.
  return (
    <AppText accessibilityLiveRegion="polite" role="alert" tone="danger" variant="caption">
      {message}
    </AppText>
  );
}
