import {
  WHISPER_LANGUAGE_CODES,
  type Account,
  type AiAnswer,
  type Note,
  type Segment,
  type SyncChange,
  type SyncPage,
  type Tag,
  type Translation,
} from '@sayline/contracts';
import { ApiError } from '@sayline/server/src/http/api-error';
import { v5 as createNameBasedUuid } from 'uuid';

export interface FakeNote {
  note: Note;
  audio: Buffer;
  segments: Segment[];
  translations: Translation[];
  answers: AiAnswer[];
}

function createAccount(email: string): Account {
  const now = new Date();
  return {
    user: {
      // The same after a restart of the fake, so that the app keeps its local database.
      id: createNameBasedUuid(`mailto:${email}`, createNameBasedUuid.URL),
      email,
      displayName: 'Member',
      plan: 'free',
      planExpiresAt: null,
      productId: null,
      teamId: null,
      defaultLanguage: 'auto',
      defaultMode: 'quick',
      vocabulary: [],
      minutesUsedThisMonth: 0,
      usageResetsAt: new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)).toISOString(),
    },
    team: null,
    receivedInvitations: [],
    transcriptionLanguages: [...WHISPER_LANGUAGE_CODES],
  };
}

function getNoteChanges({ note, segments, translations, answers }: FakeNote): SyncChange[] {
  return [
    { type: 'segment_page', noteId: note.id, pageIndex: 0, segments },
    ...translations.map(translation => ({ type: 'translation' as const, translation })),
    ...answers.map(answer => ({ type: 'answer' as const, answer })),
    { type: 'note', note },
  ];
}

/** One user's data, in memory. */
export class FakeLibrary {
  readonly account: Account;
  readonly notes = new Map<string, FakeNote>();
  readonly tags = new Map<string, Tag>();
  readonly removals: SyncChange[] = [];
  /** The sync cursor. It starts at the clock, so a cursor from an earlier run never matches. */
  private version = Date.now();

  constructor(email: string) {
    this.account = createAccount(email);
  }

  getNote(noteId: string): FakeNote {
    const fakeNote = this.notes.get(noteId);
    if (!fakeNote) {
      throw new ApiError('not_found', 'No note has this id');
    }
    return fakeNote;
  }

  markChanged(): void {
    this.version += 1;
  }

  /** Returns the whole library after any change, which is valid because changes are idempotent. */
  getSyncPage(cursor: string | undefined): SyncPage {
    const changes: SyncChange[] = [
      ...[...this.tags.values()].map(tag => ({ type: 'tag' as const, tag })),
      ...[...this.notes.values()].flatMap(getNoteChanges),
      ...this.removals,
    ];
    const currentCursor = String(this.version);
    return {
      changes: cursor === currentCursor ? [] : changes,
      cursor: currentCursor,
      hasMore: false,
      account: this.account,
    };
  }
}
