import './expo-environment';
import { App } from '@sayline/app/App';
import { name as appName } from '@sayline/app/app.json';
import { APP_SETTINGS } from '@sayline/app/src/app-settings';
import { createNativeServices } from '@sayline/app/src/native/native-services';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { FakePurchasesService } from '../devices/fake-purchases-service';
import { createScenario } from '../devices/scenario';
import { TestIdentityProvider } from '../devices/test-identity-provider';

// The iOS simulator shares the computer's loopback, and `npm run android` forwards the port.
const API_BASE_URL = 'http://127.0.0.1:3000';

// Change this to solo@example.com for the Solo plan and a sample library.
const scenario = createScenario({ login: { email: 'free@example.com' } });

const services = {
  ...createNativeServices({ ...APP_SETTINGS, apiBaseUrl: API_BASE_URL, sentryDsn: null }),
  identityProvider: new TestIdentityProvider(API_BASE_URL, scenario),
  purchases: new FakePurchasesService(scenario),
};

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
