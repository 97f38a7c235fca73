import './global.css';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppProviders } from './src/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/crash/CrashScreen';
import type { AppServices } from './src/services/app-services';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      {/* Below the providers, so that a crashed screen leaves a running recording alone. */}
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={error => services.crashReporter.reportError(error)}
      >
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
