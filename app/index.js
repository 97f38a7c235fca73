import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { APP_SETTINGS } from './src/app-settings';
import { createNativeServices } from './src/native/native-services';

const services = createNativeServices(APP_SETTINGS);

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
