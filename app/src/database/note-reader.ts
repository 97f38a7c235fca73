import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  sql,
  type SQL,
} from 'drizzle-orm';
import { selectValues, type LocalDatabase, type SqlDatabase } from './local-database';
import { buildLocalNote } from './local-note';
import { notes } from './schema';
import { compareTags } from './tables/tags';
import type { LocalNote, LocalTag, NoteFilter } from './types';

const NOTE_TOPIC_PREFIX = 'note:';

const noteSelection = {
  ...getTableColumns(notes),
  // Screens do not need it, and parsing it would double the cost of a row.
  serverNote: sql<null>`NULL`,
  excerpt: sql<string | null>`(
    SELECT substr(group_concat(text, ' '), 1, 200) FROM segments
    WHERE note_id = notes.id AND segment_index < 4
  )`,
  tags: sql<string>`(
    SELECT json_group_array(DISTINCT json_object('id', resolved_id, 'name', name))
    FROM note_tags JOIN tags ON tags.id = tag_id WHERE note_id = notes.id
  )`,
};

export interface NotePage {
  notes: LocalNote[];
  hasMore: boolean;
}

/**
 * Reads notes for screens. Lists reuse the object of each unchanged note, so one note's progress
 * reloads one row and re-renders one card.
 */
export class NoteReader {
  private readonly userId: string;
  private readonly cache = new Map<string, LocalNote>();

  constructor(database: LocalDatabase, userId: string) {
    this.userId = userId;
    database.subscribe(topics => {
      for (const topic of topics) {
        if (topic === 'tags') {
          this.cache.clear();
        } else if (topic.startsWith(NOTE_TOPIC_PREFIX)) {
          this.cache.delete(topic.slice(NOTE_TOPIC_PREFIX.length));
        }
      }
    });
  }

  /** A condition on the `notes` table. */
  getFilterCondition({ scope, tagIds = [] }: NoteFilter): SQL | undefined {
    return and(
      isNull(notes.deleteAtMs),
      scope === 'own' ? eq(notes.ownerId, this.userId) : undefined,
      scope === 'team' ? isNotNull(notes.teamId) : undefined,
      ...tagIds.map(
        tagId => sql`EXISTS (
          SELECT 1 FROM note_tags JOIN tags ON tags.id = note_tags.tag_id
          WHERE note_tags.note_id = notes.id
            AND tags.resolved_id = (SELECT resolved_id FROM tags WHERE id = ${tagId})
        )`,
      ),
    );
  }

  async getNote(db: SqlDatabase, noteId: string): Promise<LocalNote | null> {
    const [note] = await this.loadNotes(db, [noteId]);
    return note ?? null;
  }

  /** Returns the notes in the order of `noteIds`. */
  async getNotes(db: SqlDatabase, noteIds: readonly string[]): Promise<LocalNote[]> {
    const missingIds = noteIds.filter(noteId => !this.cache.has(noteId));
    if (missingIds.length > 0) {
      for (const note of await this.loadNotes(db, missingIds)) {
        this.cache.set(note.id, note);
      }
    }
    return noteIds.flatMap(noteId => this.cache.get(noteId) ?? []);
  }

  async listNotes(db: SqlDatabase, filter: NoteFilter, limit: number): Promise<NotePage> {
    const rows = await db
      .select({ id: notes.id })
      .from(notes)
      .where(this.getFilterCondition(filter))
      .orderBy(desc(notes.createdAtMs), notes.id)
      .limit(limit + 1);
    const noteIds = rows.slice(0, limit).map(row => row.id);
    return { notes: await this.getNotes(db, noteIds), hasMore: rows.length > limit };
  }

  private async loadNotes(db: SqlDatabase, noteIds: readonly string[]): Promise<LocalNote[]> {
    const rows = await db
      .select(noteSelection)
      .from(notes)
      .where(and(inArray(notes.id, selectValues(noteIds)), isNull(notes.deleteAtMs)));
    return rows.map(row =>
      buildLocalNote(row, {
        userId: this.userId,
        tags: (JSON.parse(row.tags) as LocalTag[]).sort(compareTags),
        excerpt: row.excerpt ?? '',
      }),
    );
  }
}
