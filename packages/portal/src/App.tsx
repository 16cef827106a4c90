// The admin portal: its providers around the router.

import '@fontsource-variable/inter';
import '@mantine/core/styles.layer.css';
import '@mantine/dates/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/global.css';

import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { RouterProvider } from 'react-router/dom';
import { MapViewContext, type MapView } from './components/MapPanel';
import { useDoubleClickGuard } from './hooks/useDoubleClickGuard';
import { router } from './navigation/router';
import { queryClient } from './services/queryClient';
import { cssVariables } from './theme/cssVariables';
import { theme } from './theme/theme';

export function App({ map }: { map: MapView }) {
  useDoubleClickGuard();
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={cssVariables}
      defaultColorScheme="auto"
    >
      <Notifications position="bottom-center" limit={3} data-no-print />
      <QueryClientProvider client={queryClient}>
        <MapViewContext value={map}>
          <RouterProvider router={router} />
        </MapViewContext>
      </QueryClientProvider>
    </MantineProvider>
  );
}
