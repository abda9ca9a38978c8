import { BadgeCheck, Pencil, Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';

import { Pill } from '@/components/atoms';
import { DialogButton, EmptyState, NameCell, RowActions } from '@/components/molecules';
import { type Column, PagedTable } from '@/components/organisms';
import { Page } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { listOf, type Qualification, qualificationName } from '@rigseat/domain';

import { QualificationDialog, RemoveQualificationDialog } from './QualificationDialogs';

function columnsFor(all: Qualification[]): Column<Qualification>[] {
  function describeCover({ covers }: Qualification): string {
    const names = covers.map((key) => qualificationName(key, all));
    return names.length > 0 ? `Covers ${listOf(names)}` : '';
  }

  return [
    {
      heading: 'Name',
      cell: (each) => <NameCell detail={describeCover(each)} icon={BadgeCheck} name={each.name} />,
    },
    {
      heading: 'Certification',
      visibleFrom: 'xs',
      cell: ({ needsCertification }) =>
        needsCertification ? <Pill tone="accent">Must be on file</Pill> : <Pill>Optional</Pill>,
    },
  ];
}

function actionsFor(qualification: Qualification): ReactNode {
  return (
    <RowActions
      actions={[
        {
          label: 'Edit',
          icon: Pencil,
          dialog: (close) => <QualificationDialog onClose={close} qualification={qualification} />,
        },
        {
          label: 'Remove',
          icon: Trash2,
          tone: 'danger',
          dialog: (close) => (
            <RemoveQualificationDialog onClose={close} qualification={qualification} />
          ),
        },
      ]}
      subject={qualification.name}
    />
  );
}

export function QualificationsPage(): ReactNode {
  const { qualifications } = useSession().department;

  return (
    <Page
      actions={
        <DialogButton dialog={(close) => <QualificationDialog onClose={close} />} icon={Plus}>
          Add qualification
        </DialogButton>
      }
      description="A spot accepts only members who hold what it requires."
      narrow
      title="Qualifications"
    >
      {qualifications.length > 0 ? (
        <PagedTable
          columns={columnsFor(qualifications)}
          label="Qualifications"
          rowActions={actionsFor}
          rowKey={({ key }) => key}
          rows={qualifications}
        />
      ) : (
        <EmptyState
          description="Until you add one, anybody can take any spot."
          icon={BadgeCheck}
          title="No qualifications"
        />
      )}
    </Page>
  );
}
