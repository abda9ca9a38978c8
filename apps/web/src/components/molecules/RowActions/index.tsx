import { Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';

import type { Tone } from '@/assets/theme';
import { IconButton } from '@/components/atoms';

type Action = {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  dialog: (close: () => void) => ReactNode;
};

type Props = { subject: string; actions: (Action | false)[] };

/** A table row's menu. Each action opens a dialog. */
export function RowActions({ subject, actions }: Props): ReactNode {
  const [chosen, setChosen] = useState<Action | null>(null);
  const button = useRef<HTMLButtonElement>(null);

  function choose(action: Action): void {
    // The menu is about to go, so the dialog must hand the focus back to its button.
    button.current?.focus();
    setChosen(action);
  }

  return (
    <>
      <Menu returnFocus={!chosen}>
        <Menu.Target>
          <IconButton icon={Ellipsis} label={`Actions for ${subject}`} ref={button} />
        </Menu.Target>
        <Menu.Dropdown miw={200}>
          {actions
            .filter((action) => action !== false)
            .map((action) => (
              <Menu.Item
                color={action.tone}
                key={action.label}
                leftSection={<action.icon size={18} />}
                onClick={() => choose(action)}
              >
                {action.label}
              </Menu.Item>
            ))}
        </Menu.Dropdown>
      </Menu>
      {chosen?.dialog(() => setChosen(null))}
    </>
  );
}
