import { createContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesProvider';
import { useActions } from '../../session/use-session';
import { useRequiredContext } from '../../use-required-context';
import { Player } from './player';
import type { PlayerState } from './player-state';

const PlayerContext = createContext<Player | null>(null);

export function PlayerProvider({ children }: { children: ReactNode }): ReactElement {
  const { audioPlayer } = useServices();
  const actions = useActions();
  const player = useMemo(() => new Player(audioPlayer, actions), [audioPlayer, actions]);

  useEffect(() => player.connect(), [player]);

  return <PlayerContext.Provider value={player}>{children}</PlayerContext.Provider>;
}

export function usePlayer(): Player {
  return useRequiredContext(PlayerContext, 'PlayerProvider');
}

/** Re-renders only when the selected value changes. */
export function usePlayerState<Value>(selectValue: (state: PlayerState) => Value): Value {
  return useStore(usePlayer().store, selectValue);
}
