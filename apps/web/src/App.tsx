import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { getNonce } from 'get-nonce';
import { LucideProvider } from 'lucide-react';
import type { ReactNode } from 'react';
import { RouterProvider } from 'react-router/dom';

import { resolveCssVariables, theme } from '@/assets/theme';
import { createQueryClient } from '@/data/queryClient';
import { router } from '@/navigation/router';

const queryClient = createQueryClient();

export function App(): ReactNode {
  return (
    <MantineProvider
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="dark"
      getStyleNonce={() => getNonce() ?? ''}
      theme={theme}
    >
      <LucideProvider size={20} strokeWidth={1.8}>
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={router} />
        </QueryClientProvider>
        <Notifications
          className="screen-only"
          limit={1}
          position="top-center"
          style={{ pointerEvents: 'none' }}
        />
      </LucideProvider>
    </MantineProvider>
  );
}
