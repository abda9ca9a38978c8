import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { describeError } from '@/data/errors';

import { IconLine } from '../IconLine';

type Props = { error: Error | null };

/** Why a write failed. It stays on screen beside what was refused. */
export function InlineRefusal({ error }: Props): ReactNode {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(describeError(error));
  }, [error]);

  if (!error) return null;

  return (
    <View accessible role="alert">
      <IconLine icon={CircleAlert} text={describeError(error)} tone="danger" />
    </View>
  );
}
