import { TextInput } from '@mantine/core';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';

type Props = { label: string; value: string; onChange: (value: string) => void };

export function SearchInput({ label, value, onChange }: Props): ReactNode {
  return (
    <TextInput
      aria-label={label}
      flex="1 1 16rem"
      leftSection={<Search size={18} />}
      onChange={({ target }) => onChange(target.value)}
      placeholder={label}
      type="search"
      value={value}
    />
  );
}
