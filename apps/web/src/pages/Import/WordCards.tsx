import { Shield, UserCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { SectionCard } from '@/components/molecules';
import type { RoleChoice, StatusChoice, Term } from '@rigseat/domain/admin';

import { ChoiceList } from './ChoiceList';
import type { Review } from './review';

type Props<Value> = {
  terms: Term<Value>[];
  chosen: Record<string, Value> | undefined;
  options: { value: Value; label: string }[];
  onChange: (chosen: Record<string, Value>) => void;
};

const ROLES: Props<RoleChoice>['options'] = [
  { value: 'unchanged', label: 'Grants no role' },
  { value: 'member', label: 'Member' },
  { value: 'officer', label: 'Officer' },
  { value: 'admin', label: 'Admin' },
];

const STATUSES: Props<StatusChoice>['options'] = [
  { value: 'active', label: 'Active' },
  { value: 'inactive', label: 'Inactive' },
  { value: 'unchanged', label: 'Active if new' },
];

function Words<Value extends string>({
  terms,
  chosen = {},
  options,
  onChange,
}: Props<Value>): ReactNode {
  const choices = terms.map(({ text, choice }) => ({
    label: text,
    value: (Object.hasOwn(chosen, text) && chosen[text]) || choice,
    onChange: (value: Value) => onChange({ ...chosen, [text]: value }),
  }));
  return <ChoiceList choices={choices} options={options} />;
}

export function RolesCard({ preview, corrections, onCorrect }: Review): ReactNode {
  if (preview.roles.length === 0) return null;
  return (
    <SectionCard description="A rank grants a role only if you say so" icon={Shield} title="Roles">
      <Words
        chosen={corrections.roles}
        onChange={(roles) => onCorrect({ roles })}
        options={ROLES}
        terms={preview.roles}
      />
    </SectionCard>
  );
}

export function StatusesCard({ preview, corrections, onCorrect }: Review): ReactNode {
  if (preview.statuses.length === 0) return null;
  return (
    <SectionCard description="Inactive members take no spot" icon={UserCheck} title="Statuses">
      <Words
        chosen={corrections.statuses}
        onChange={(statuses) => onCorrect({ statuses })}
        options={STATUSES}
        terms={preview.statuses}
      />
    </SectionCard>
  );
}
