import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AppProviders } from '@sayline/app/src/AppProviders';
import { NavigationRoot } from '@sayline/app/src/navigation/NavigationRoot';
import type { RootStackParamList } from '@sayline/app/src/navigation/routes';
import { render, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import type { MemoryServices } from '../../devices/memory/memory-services';
import { prepareServices, type ServicesOptions } from './prepare-services';

type RouteName = keyof RootStackParamList;

const ROUTE_NAMES: RouteName[] = ['Tabs', 'NoteDetail', 'Recorder', 'Import', 'Plans'];
const Stack = createNativeStackNavigator();

type RenderScreenOptions = ServicesOptions & { name?: RouteName; params?: object };

interface RenderedScreen {
  services: MemoryServices;
  getCurrentRoute(): { name: string; params?: object } | undefined;
}

function BlankScreen(): null {
  return null;
}

/** Renders one screen at route `name` inside the app's providers. Every other route is blank. */
export async function renderScreen(
  component: ComponentType,
  { name = 'Tabs', params, ...servicesOptions }: RenderScreenOptions = {},
): Promise<RenderedScreen> {
  const services = await prepareServices(servicesOptions);
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];

  render(
    <AppProviders services={services}>
      <NavigationRoot ref={navigationRef} initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {ROUTE_NAMES.map(routeName => (
            <Stack.Screen
              key={routeName}
              name={routeName}
              component={routeName === name ? component : BlankScreen}
            />
          ))}
        </Stack.Navigator>
      </NavigationRoot>
    </AppProviders>,
  );
  await waitFor(() => {
    if (!navigationRef.isReady()) {
      throw new Error(`Route ${name} is not mounted`);
    }
  });

  return { services, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}
