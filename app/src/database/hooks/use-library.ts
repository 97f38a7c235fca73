import type { AiAnswer } from '@sayline/contracts';
import { useAccountContext } from '../../session/use-session';
import { listAnswers } from '../tables/answers';
import { listRefusedChanges } from '../tables/outbox';
import { listTags } from '../tables/tags';
import { listTranslations } from '../tables/translations';
import { getStorageUsage, getUnsyncedWork } from '../tables/uploads';
import type {
  RefusedChange,
  StorageUsage,
  TagSummary,
  TranslationSummary,
  UnsyncedWork,
} from '../types';
import { useLiveQuery } from './use-live-query';

export function useTranslations(noteId: string): TranslationSummary[] | undefined {
  const { database } = useAccountContext();
  return useLiveQuery({
    key: ['translations', noteId],
    topics: [`translations:${noteId}`],
    load: () => database.read(db => listTranslations(db, noteId)),
  });
}

export function useAnswers(noteId: string): AiAnswer[] | undefined {
  const { database } = useAccountContext();
  return useLiveQuery({
    key: ['answers', noteId],
    topics: [`answers:${noteId}`],
    load: () => database.read(db => listAnswers(db, noteId)),
  });
}

export function useTags(): TagSummary[] | undefined {
  const { database } = useAccountContext();
  return useLiveQuery({
    key: ['tags'],
    topics: ['tags', 'note_tags'],
    load: () => database.read(listTags),
  });
}

export function useRefusedChanges(): RefusedChange[] | undefined {
  const { database } = useAccountContext();
  return useLiveQuery({
    key: ['refused_changes'],
    topics: ['refused_changes'],
    load: () => database.read(listRefusedChanges),
  });
}

export function useStorageUsage(): StorageUsage | undefined {
  const { database } = useAccountContext();
  return useLiveQuery({
    key: ['storage_usage'],
    topics: ['notes'],
    load: () => database.read(getStorageUsage),
  });
}

export function useUnsyncedWork(): UnsyncedWork | undefined {
  const { database } = useAccountContext();
  return useLiveQuery({
    key: ['unsynced_work'],
    topics: ['notes', 'outbox'],
    load: () => database.read(getUnsyncedWork),
  });
}
