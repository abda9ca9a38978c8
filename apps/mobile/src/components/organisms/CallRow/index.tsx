import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import { Avatar, Column, FieldError, IconButton, Row } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { dialLink } from '@/utils/dialLink';
import { joinFacts } from '@/utils/joinFacts';

type Props = {
  person: { displayName: string; phone: string | null };
  subtitle: string;
  /** A status or a button, beside the phone. */
  children: ReactNode;
};

export function CallRow({ person: { displayName, phone }, subtitle, children }: Props): ReactNode {
  const [cannotDial, setCannotDial] = useState(false);

  function dial(number: string): void {
    Linking.openURL(dialLink(number)).catch(() => setCannotDial(true));
  }

  return (
    <Column gap="xxs">
      <ListRow
        leading={<Avatar name={displayName} />}
        subtitle={joinFacts(subtitle, phone === null && 'no phone number')}
        title={displayName}
        trailing={
          <Row gap="xxs">
            {children}
            {phone !== null && (
              <IconButton
                icon={Phone}
                label={`Call ${displayName}`}
                onPress={() => dial(phone)}
                tone="accent"
              />
            )}
          </Row>
        }
      />
      {cannotDial && <FieldError message={`The call didn't start. The number is ${phone}.`} />}
    </Column>
  );
}
