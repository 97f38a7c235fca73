import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '../../use-required-context';

interface FindRequest {
  query: string;
  /** The first match at or after this position is active while `stepCount` is 0. */
  anchorMs: number;
  /** Presses of Next minus presses of Previous. */
  stepCount: number;
}

interface FindResult {
  matchCount: number;
  activeMatchIndex: number;
}

/** What the screen's bars share with the list of the selected tab. */
interface NoteViewState {
  isHeaderCollapsed: boolean;
  /** Null while Find in note is closed. */
  findRequest: FindRequest | null;
  findResult: FindResult;
}

export const EMPTY_FIND_RESULT: FindResult = { matchCount: 0, activeMatchIndex: 0 };

const NoteViewContext = createContext<StoreApi<NoteViewState> | null>(null);

interface NoteViewProviderProps {
  initialFindRequest: FindRequest | null;
  children: ReactNode;
}

export function NoteViewProvider({
  initialFindRequest,
  children,
}: NoteViewProviderProps): ReactElement {
  const [store] = useState(() =>
    createStore<NoteViewState>(() => ({
      isHeaderCollapsed: false,
      findRequest: initialFindRequest,
      findResult: EMPTY_FIND_RESULT,
    })),
  );
  return <NoteViewContext.Provider value={store}>{children}</NoteViewContext.Provider>;
}

export function useNoteViewStore(): StoreApi<NoteViewState> {
  return useRequiredContext(NoteViewContext, 'NoteViewProvider');
}

export function useNoteViewState<Value>(selectValue: (state: NoteViewState) => Value): Value {
  return useStore(useNoteViewStore(), selectValue);
}
