import { Modal, type ModalProps } from '@mantine/core';
import { type ReactNode, useEffect, useState } from 'react';

type Props = { title: string; size?: ModalProps['size']; onClose: () => void; children: ReactNode };

/** Open for as long as it is rendered, so that what it holds starts afresh each time. */
export function Dialog({ title, size = '32rem', onClose, children }: Props): ReactNode {
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);

  return (
    <Modal.Root centered onClose={onClose} opened padding="lg" radius="lg" size={size} xOffset={12}>
      <Modal.Overlay bg="var(--scrim)" />
      <Modal.Content>
        <Modal.Header pb="xs" role="presentation">
          <Modal.Title fw={700} fz="xl" lh={1.3} miw={0}>
            {title}
          </Modal.Title>
          <Modal.CloseButton aria-label="Close" iconSize={22} radius="lg" size={44} />
        </Modal.Header>
        <Modal.Body>{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
