import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useRecorderState } from '../../audio/use-recorder';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { AutoSavedState } from './components/AutoSavedState';
import { DiscardButton } from './components/DiscardButton';
import { MicrophoneDeniedState } from './components/MicrophoneDeniedState';
import { ModeControl } from './components/ModeControl';
import { RecordingView } from './components/RecordingView';
import { useOpenSavedNote } from './hooks/use-open-saved-note';
import { useStartOnOpen } from './hooks/use-start-recording';

export function RecorderScreen(): ReactElement {
  const phase = useRecorderState(state => state.phase);
  useStartOnOpen();
  useOpenSavedNote();

  if (phase.status === 'denied') {
    return (
      <MessageLayout>
        <MicrophoneDeniedState />
      </MessageLayout>
    );
  }
  if (phase.status === 'saved' && phase.reason !== 'user') {
    return (
      <MessageLayout>
        <AutoSavedState noteId={phase.noteId} reason={phase.reason} />
      </MessageLayout>
    );
  }

  return (
    <Screen hasBottomInset>
      <NavigationBar leading="collapse" center={<ModeControl />}>
        {(phase.status === 'recording' || phase.status === 'paused') && <DiscardButton />}
      </NavigationBar>
      <RecordingView />
    </Screen>
  );
}

function MessageLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen hasBottomInset>
      <NavigationBar leading="close" />
      <ScrollView contentContainerClassName="grow pb-12">{children}</ScrollView>
    </Screen>
  );
}
