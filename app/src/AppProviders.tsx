import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AudioProvider } from './audio/AudioProvider';
import { ToastProvider } from './components/ToastProvider';
import { I18nProvider } from './i18n/I18nProvider';
import type { AppServices } from './services/app-services';
import { ServicesProvider } from './services/ServicesProvider';
import { SessionProvider } from './session/SessionProvider';
import { useSession } from './session/use-session';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Everything that outlives the screens. Renders `children` once the stored session is read. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <I18nProvider>
            <SessionProvider>
              <ThemeProvider>
                <ToastProvider>
                  <AccountProviders>{children}</AccountProviders>
                </ToastProvider>
              </ThemeProvider>
            </SessionProvider>
          </I18nProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AccountProviders({ children }: { children: ReactNode }): ReactNode {
  const { status, userId } = useSession();
  if (status === 'loading') {
    return null;
  }
  return userId === null ? children : <AudioProvider key={userId}>{children}</AudioProvider>;
}
