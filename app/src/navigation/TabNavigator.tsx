import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useUnfinishedPurchases } from '../purchases/use-unfinished-purchases';
import { useOpenedAudioFiles } from '../screens/import/hooks/use-opened-audio-files';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { RecordingBar } from '../screens/recorder/RecordingBar';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <RecordingBar />
      <TabBar {...props} />
    </>
  );
}

/** Stays mounted at the bottom of the stack, so it also hosts the signed-in app's listeners. */
export function TabNavigator(): ReactElement {
  useOpenedAudioFiles();
  useUnfinishedPurchases();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Notes" component={NotesScreen} />
      <Tabs.Screen name="Team" component={TeamScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
