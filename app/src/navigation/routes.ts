import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PaidPlan } from '@sayline/contracts';

export type TabParamList = {
  Notes: undefined;
  Team: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Recorder: undefined;
  Import: undefined;
  NoteDetail: {
    noteId: string;
    /** The position to open the transcript and the player at. */
    positionMs?: number;
    /** Text to find within the note. */
    query?: string;
    /** Opens the translation into this language instead of the transcript. */
    translationLanguage?: string;
  };
  Plans: { plan?: PaidPlan } | undefined;
};

export type RootStackNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootStackScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
