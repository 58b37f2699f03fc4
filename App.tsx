import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Adapters } from '@/adapters/adapters';
import { RenderErrorBoundary } from '@/components/app/RenderErrorBoundary';
import { SystemAppearance } from '@/components/app/SystemAppearance';
import { ConfirmationProvider } from '@/contexts/ConfirmationContext';
import { ServicesProvider, useAdapters } from '@/contexts/ServicesContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { TodayProvider } from '@/contexts/TodayContext';
import { createQueryClient } from '@/hooks/queryClient';
import { usePreferences } from '@/hooks/usePreferences';
import { useStartup } from '@/hooks/useStartup';
import { useStorageReconciliation } from '@/hooks/useStorageReconciliation';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ThemedNavigationContainer } from '@/navigation/ThemedNavigationContainer';
import { StartupErrorScreen } from '@/screens/app/StartupErrorScreen';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface AppProps {
  adapters: Adapters;
}

export function App({ adapters }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <AppLoader adapters={adapters} />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppLoader({ adapters }: AppProps): ReactNode {
  const startup = useStartup(adapters);

  if (startup.isPending) return null;
  if (startup.isError) {
    return (
      <ThemeProvider appearance="system">
        <SystemAppearance />
        <StartupErrorScreen error={startup.error} onRetry={startup.refetch} />
      </ThemeProvider>
    );
  }
  return (
    <ServicesProvider adapters={adapters} services={startup.data}>
      <LoadedApp />
    </ServicesProvider>
  );
}

function LoadedApp(): ReactNode {
  const { appearance } = usePreferences();
  const adapters = useAdapters();
  useEffect(
    () => adapters.setNativeAppearance(appearance),
    [adapters, appearance]
  );
  useStorageReconciliation();

  return (
    <ThemeProvider appearance={appearance}>
      <SystemAppearance />
      <RenderErrorBoundary>
        <TodayProvider>
          <ThemedNavigationContainer>
            <ToastProvider>
              <ConfirmationProvider>
                <RootNavigator />
              </ConfirmationProvider>
            </ToastProvider>
          </ThemedNavigationContainer>
        </TodayProvider>
      </RenderErrorBoundary>
    </ThemeProvider>
  );
}
