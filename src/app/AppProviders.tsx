import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppConfigContext, type AppConfig } from '../api/AppConfig';
import { OriginProvider } from '../features/location/OriginProvider';
import type { Platform } from '../platform/Platform';
import { PlatformContext } from '../platform/PlatformContext';
import { createDeviceStore } from '../store/createDeviceStore';
import { DeviceStoreContext } from '../store/hooks';

export interface AppProps {
  platform: Platform;
  config: AppConfig;
}

/** Screens show a failure at once with their own retry, and read the network state from the platform. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function AppProviders({ platform, config, children }: AppProps & { children: ReactNode }) {
  const [deviceStore] = useState(() => createDeviceStore(platform));
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <AppConfigContext value={config}>
            <DeviceStoreContext value={deviceStore}>
              <QueryClientProvider client={queryClient}>
                <OriginProvider>{children}</OriginProvider>
              </QueryClientProvider>
            </DeviceStoreContext>
          </AppConfigContext>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
