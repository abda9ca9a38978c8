import type { ReactNode } from 'react';

import { Page, QueryView } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { useChecklist } from '@/hooks/department/useChecklist';

import { StepList } from './StepList';
import { stepsOf } from './steps';

export function ChecklistPage(): ReactNode {
  const { department } = useSession();
  const checklist = useChecklist();

  return (
    <Page
      description={
        department.enabled
          ? 'Your department is up and running. Members sign up and trade in the phone app.'
          : 'About fifteen minutes, with your roster spreadsheet at hand. Your crew hears nothing until the last step.'
      }
      narrow
      title={`Set up ${department.name}`}
    >
      <QueryView query={checklist}>
        {(counts) => <StepList steps={stepsOf(department, counts)} />}
      </QueryView>
    </Page>
  );
}
