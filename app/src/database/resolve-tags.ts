import { getCaseInsensitiveKey } from '@sayline/contracts';
import type { OutboxChange } from './outbox-change';
import type { serverTags, tags } from './schema';

type TagState = typeof serverTags.$inferSelect;
type ResolvedTag = typeof tags.$inferSelect;

/**
 * Applies pending tag changes by the server's rules: a tag that takes the name of another merges
 * into it, a merged id is an alias, and a change to a deleted tag has no effect.
 */
export function resolveTags(
  serverStates: readonly TagState[],
  changes: readonly OutboxChange[],
): ResolvedTag[] {
  const states = new Map(serverStates.map(state => [state.id, state]));

  function followMerges(id: string): TagState | undefined {
    const state = states.get(id);
    return state?.mergedIntoId ? followMerges(state.mergedIntoId) : state;
  }

  function setName(id: string, name: string): void {
    const key = getCaseInsensitiveKey(name);
    const target = [...states.values()].find(
      state => state.id !== id && state.name !== null && getCaseInsensitiveKey(state.name) === key,
    );
    states.set(id, { id, name: target ? null : name, mergedIntoId: target?.id ?? null });
  }

  for (const change of changes) {
    if (change.type === 'createTag' && !states.has(change.params.tagId)) {
      setName(change.params.tagId, change.body.name);
    } else if (change.type === 'renameTag' || change.type === 'deleteTag') {
      const tag = followMerges(change.params.tagId);
      if (tag?.name && change.type === 'renameTag') {
        setName(tag.id, change.body.name);
      } else if (tag) {
        states.set(tag.id, { ...tag, name: null });
      }
    }
  }

  return [...states.keys()].flatMap(id => {
    const tag = followMerges(id);
    return tag?.name ? [{ id, resolvedId: tag.id, name: tag.name }] : [];
  });
}
