// There are no foreign keys to notes, because sync can deliver a note after what belongs to it.
export const initialSchema = [
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    owner_id TEXT NOT NULL,
    team_id TEXT,
    created_at_ms INTEGER NOT NULL,
    delete_at_ms INTEGER,
    is_processing INTEGER NOT NULL DEFAULT 0,
    is_on_server INTEGER NOT NULL,
    is_recording INTEGER NOT NULL DEFAULT 0,
    upload_state TEXT,
    upload_error_code TEXT,
    uploaded_byte_count INTEGER NOT NULL DEFAULT 0,
    local_audio_path TEXT,
    local_byte_count INTEGER NOT NULL DEFAULT 0,
    is_audio_downloaded INTEGER NOT NULL DEFAULT 0,
    local_duration_sec INTEGER NOT NULL DEFAULT 0,
    local_peaks TEXT,
    playback_position_ms INTEGER NOT NULL DEFAULT 0,
    note TEXT NOT NULL,
    server_note TEXT NOT NULL
  )`,
  'CREATE INDEX notes_by_date ON notes (created_at_ms DESC, id, owner_id, team_id, delete_at_ms)',
  'CREATE INDEX notes_processing ON notes (is_processing)',
  'CREATE INDEX notes_recording ON notes (is_recording)',
  'CREATE INDEX notes_by_upload_state ON notes (upload_state) WHERE upload_state IS NOT NULL',
  'CREATE INDEX notes_deleted ON notes (delete_at_ms) WHERE delete_at_ms IS NOT NULL',

  `CREATE TABLE segments (
    note_id TEXT NOT NULL,
    segment_index INTEGER NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    is_corrected INTEGER NOT NULL,
    text TEXT NOT NULL,
    server_text TEXT,
    PRIMARY KEY (note_id, segment_index)
  ) WITHOUT ROWID`,

  `CREATE TABLE translations (
    id TEXT PRIMARY KEY,
    note_id TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    summary TEXT NOT NULL
  )`,
  'CREATE INDEX translations_by_note ON translations (note_id)',
  'CREATE INDEX translations_pending ON translations (is_pending)',
  `CREATE TABLE translated_segments (
    translation_id TEXT NOT NULL REFERENCES translations (id) ON DELETE CASCADE,
    segment_index INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (translation_id, segment_index)
  ) WITHOUT ROWID`,

  `CREATE TABLE answers (
    id TEXT PRIMARY KEY,
    note_id TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    server_answer TEXT NOT NULL
  )`,
  'CREATE INDEX answers_by_note ON answers (note_id)',
  'CREATE INDEX answers_pending ON answers (is_pending)',

  'CREATE TABLE server_tags (id TEXT PRIMARY KEY, name TEXT, merged_into_id TEXT)',
  'CREATE TABLE tags (id TEXT PRIMARY KEY, resolved_id TEXT NOT NULL, name TEXT NOT NULL)',
  `CREATE TABLE note_tags (
    note_id TEXT NOT NULL,
    tag_id TEXT NOT NULL,
    PRIMARY KEY (note_id, tag_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX note_tags_by_tag ON note_tags (tag_id)',

  `CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    note_id TEXT,
    is_sent INTEGER NOT NULL DEFAULT 0,
    change TEXT NOT NULL
  )`,
  'CREATE INDEX outbox_by_note ON outbox (note_id)',
  `CREATE TABLE refused_changes (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    note_id TEXT,
    type TEXT NOT NULL,
    error_code TEXT NOT NULL
  )`,
  'CREATE TABLE stored_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',

  `CREATE TABLE search_documents (
    id INTEGER PRIMARY KEY,
    note_id TEXT NOT NULL,
    source TEXT NOT NULL,
    segment_offsets TEXT NOT NULL,
    text TEXT NOT NULL,
    UNIQUE (note_id, source)
  )`,
  // The text is folded before it is stored, so the tokenizer does not fold it again.
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    text,
    content = 'search_documents',
    content_rowid = 'id',
    columnsize = 0,
    tokenize = 'trigram case_sensitive 1'
  )`,
  `CREATE TABLE search_queue (
    note_id TEXT NOT NULL,
    source TEXT NOT NULL,
    PRIMARY KEY (note_id, source)
  ) WITHOUT ROWID`,
];
