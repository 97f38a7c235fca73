import { createContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../services/ServicesProvider';
import { useActions } from '../session/use-session';
import { useRequiredContext } from '../use-required-context';
import { getAudioInputs, type AudioInputs } from './audio-inputs';
import { PlayerProvider, usePlayer } from './player/PlayerProvider';
import { isBusyPhase } from './recorder/recorder-state';

const AudioInputsContext = createContext<AudioInputs | null>(null);

/** Belongs above the navigator and the error boundary, inside the signed-in account. */
export function AudioProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('recorder');
  const inputs = getAudioInputs(useServices(), useActions(), t);

  return (
    <AudioInputsContext.Provider value={inputs}>
      <PlayerProvider>
        <PlaybackLock />
        {children}
      </PlayerProvider>
    </AudioInputsContext.Provider>
  );
}

export function useAudioInputs(): AudioInputs {
  return useRequiredContext(AudioInputsContext, 'AudioProvider');
}

/** Disables playback for as long as a recording is open. */
function PlaybackLock(): null {
  const player = usePlayer();
  const isBusy = useStore(useAudioInputs().recorder.store, state => isBusyPhase(state.phase));

  useEffect(() => {
    player.setRecordingActive(isBusy);
  }, [player, isBusy]);

  return null;
}
