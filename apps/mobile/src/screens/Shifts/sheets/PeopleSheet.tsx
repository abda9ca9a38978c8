import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { BlankSlate, FormField, SpotHeading } from '@/components/molecules';
import { ListSheet } from '@/components/templates';
import type { ScreenQuery } from '@/data/queryClient';
import { searchByName } from '@/utils/searchByName';
import type { SpotSummary } from '@rigseat/domain';

type Props<Person> = {
  title: string;
  spot: SpotSummary;
  query: ScreenQuery;
  people: Person[] | undefined;
  headingOf?: (person: Person) => string;
  renderItem: (person: Person) => ReactNode;
  onClose: () => void;
};

/** Members to choose from for a spot, with a search by name. */
export function PeopleSheet<Person extends { id: string; displayName: string }>({
  spot,
  people = [],
  ...sheet
}: Props<Person>): ReactNode {
  const { control } = useForm({ defaultValues: { search: '' } });
  const search = useWatch({ control, name: 'search' });

  return (
    <ListSheet
      empty={
        people.length === 0 ? (
          <BlankSlate
            hint="No other member is qualified and free."
            icon={Users}
            title="Nobody can take this spot"
          />
        ) : (
          <BlankSlate hint="Check the spelling." icon={SearchX} title="Nobody here by that name" />
        )
      }
      header={
        <>
          <SpotHeading spot={spot} />
          <FormField
            autoCorrect={false}
            control={control}
            dense
            label="Search by name"
            name="search"
            returnKeyType="search"
          />
        </>
      }
      items={searchByName(people, search)}
      keyOf={(person) => person.id}
      {...sheet}
    />
  );
}
