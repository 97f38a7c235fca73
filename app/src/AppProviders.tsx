import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AudioProvider } from './audio/AudioProvider';
import { ToastProvider } from './components/ToastProvider';
import { I18nProvider } from './i18n/I18nProvider';
import { CrashScreen } from './screens/crash/CrashScreen';
import type { AppServices } from './services/app-services';
import { ServicesProvider } from './services/ServicesProvider';
import { SessionProvider } from './session/SessionProvider';
import { usePreferences, useSession } from './session/use-session';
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
            <ErrorBoundary
              FallbackComponent={LaunchFailureScreen}
              onError={error => services.crashReporter.reportError(error)}
            >
              <SessionProvider>
                <SessionDependentProviders>{children}</SessionDependentProviders>
              </SessionProvider>
            </ErrorBoundary>
          </I18nProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SessionDependentProviders({ children }: { children: ReactNode }): ReactElement {
  const { status, userId } = useSession();
  const { appearance } = usePreferences();
  const content =
    userId === null ? children : <AudioProvider key={userId}>{children}</AudioProvider>;

  return (
    <ThemeProvider appearance={appearance}>
      <ToastProvider>{status !== 'loading' && content}</ToastProvider>
    </ThemeProvider>
  );
}

/** Shown when the session or its database cannot be opened, so no preference is available. */
function LaunchFailureScreen(props: FallbackProps): ReactElement {
  return (
    <ThemeProvider appearance="system">
      <CrashScreen {...props} />
    </ThemeProvider>
  );
}
