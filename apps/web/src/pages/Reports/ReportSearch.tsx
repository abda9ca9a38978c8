import { useDebouncedCallback, useDidUpdate } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';

import { SearchInput } from '@/components/molecules';
import { LIMITS } from '@rigseat/domain';

import classes from './styles.module.css';

type Props = { search: string; onSearch: (search: string) => void };

const TYPING_PAUSE = 400;

export function ReportSearch({ search, onSearch }: Props): ReactNode {
  const [text, setText] = useState(search);
  const searchSoon = useDebouncedCallback(onSearch, TYPING_PAUSE);

  // A link to the same report clears the search.
  useDidUpdate(() => {
    if (search === '') setText('');
  }, [search]);

  function type(typed: string): void {
    const next = typed.slice(0, LIMITS.nameLength);
    setText(next);
    searchSoon(next);
  }

  return (
    <div className={classes.search}>
      <SearchInput label="Search this report" onChange={type} value={text} />
    </div>
  );
}
