import type { ReactNode } from 'react';

import { SpotTitle } from '@/components/molecules';
import { ReportCard } from '@/components/organisms';
import { QueryScroll, StackScreen } from '@/components/templates';
import { useDepartment } from '@/context/DepartmentContext';
import { useFiledReport } from '@/hooks/reports/useFiledReport';
import type { ScreenProps } from '@/navigation/routes';
import { formatMoment } from '@rigseat/domain';

export function FiledReportScreen({ route }: ScreenProps<'FiledReport'>): ReactNode {
  const { spot } = route.params;
  const { timezone } = useDepartment();
  const query = useFiledReport(spot.id);

  return (
    <StackScreen query={query} title="Shift report">
      <QueryScroll query={query} skeletonHeights={[60, 160]}>
        {(report) => (
          <>
            <SpotTitle
              detail={`Filed ${formatMoment(report.submittedAt, timezone)}`}
              spot={spot}
              zone={timezone}
            />
            <ReportCard report={report} zone={timezone} />
          </>
        )}
      </QueryScroll>
    </StackScreen>
  );
}
