import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useIsRecording } from '../audio/use-recorder';
import { ImportScreen } from '../screens/import/ImportScreen';
import { NoteDetailScreen } from '../screens/note-detail/NoteDetailScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { RecorderScreen } from '../screens/recorder/RecorderScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { useSession } from '../session/use-session';
import { MOTION_DURATION_MS } from '../theme/motion';
import { NavigationRoot } from './NavigationRoot';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Not `presentation: 'modal'`: iOS draws a native modal above the app's sheets, dialogs and toasts.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: MOTION_DURATION_MS,
  gestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const { userId } = useSession();
  return userId === null ? <WelcomeScreen /> : <AccountNavigator />;
}

function AccountNavigator(): ReactElement {
  const { status } = useSession();
  const isRecording = useIsRecording();

  // An expired session waits for the recording to end, so that Stop stays within reach.
  if (status === 'expired' && !isRecording) {
    return <WelcomeScreen />;
  }
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="NoteDetail"
          component={NoteDetailScreen}
          getId={({ params }) => params.noteId}
        />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="Recorder" component={RecorderScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationRoot>
  );
}
