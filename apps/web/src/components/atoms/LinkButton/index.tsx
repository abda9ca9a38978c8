import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, type To } from 'react-router';

type Props = ButtonProps & { to: To };

export function LinkButton(props: Props): ReactNode {
  return <Button {...props} component={Link} />;
}
