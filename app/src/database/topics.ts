/** What a transaction changed. A live query reloads when one of its topics is published. */
export type Topic =
  | 'account'
  | 'preferences'
  | 'outbox'
  | 'refused_changes'
  /** A note entered or left its Undo window. */
  | 'deletions'
  /** The upload queue may have work. */
  | 'uploads'
  /** Any note; published together with `note:<noteId>`. */
  | 'notes'
  /** The names or merges of tags. */
  | 'tags'
  | 'note_tags'
  | 'search'
  | `note:${string}`
  | `answers:${string}`
  | `translations:${string}`
  | `segment_count:${string}`
  | `segment_page:${string}:${number}`
  | `translated_segments:${string}`;
