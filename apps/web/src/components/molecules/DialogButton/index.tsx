import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

type Props = ButtonProps & { icon?: LucideIcon; dialog: (close: () => void) => ReactNode };

/** A button with the dialog that it opens. */
export function DialogButton({ icon: Icon, dialog, ...button }: Props): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button {...button} leftSection={Icon && <Icon />} onClick={open} />
      {isOpen && dialog(close)}
    </>
  );
}
