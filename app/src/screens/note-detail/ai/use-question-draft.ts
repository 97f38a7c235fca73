import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';

interface Draft {
  text: string;
  /** Changes with the text, so that sending it again after a lost response asks only once. */
  answerId: string;
}

interface QuestionDraft extends Partial<Draft> {
  text: string;
  setText(text: string): void;
  /** Does nothing when the text has changed since this draft was read. */
  clear(): void;
}

/** By note id. It outlives the tab, so that a typed question survives a look at the transcript. */
const useDraftStore = create<Record<string, Draft | undefined>>(() => ({}));

export function useQuestionDraft(noteId: string): QuestionDraft {
  const draft = useDraftStore(drafts => drafts[noteId]);
  return {
    text: draft?.text ?? '',
    answerId: draft?.answerId,
    setText: text => useDraftStore.setState({ [noteId]: { text, answerId: createUuid() } }),
    clear: () =>
      useDraftStore.setState(drafts => (drafts[noteId] === draft ? { [noteId]: undefined } : {})),
  };
}
