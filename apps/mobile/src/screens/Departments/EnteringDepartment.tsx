import type { ReactNode } from 'react';

import { AppText, Button } from '@/components/atoms';
import { QueryFallback } from '@/components/molecules';
import { ScreenFrame, ScrollBody } from '@/components/templates';
import type { ScreenQuery } from '@/data/queryClient';
import { useStoreDispatch } from '@/store';
import { departmentChosen } from '@/store/slices/session';

type Props = { name: string; query: ScreenQuery };

/** Shown only while the phone has nothing saved of this department. */
export function EnteringDepartmentScreen({ name, query }: Props): ReactNode {
  const dispatch = useStoreDispatch();

  return (
    <ScreenFrame>
      <ScrollBody>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <QueryFallback query={query} skeletonHeights={[72, 340, 72]} />
        {query.error && (
          <Button label="Go back" onPress={() => dispatch(departmentChosen(null))} variant="text" />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
