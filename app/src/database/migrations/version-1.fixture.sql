-- A database as schema version 1 saved it. Frozen: never edit or regenerate this file.
-- A blank line separates statements.
PRAGMA user_version = 1;

CREATE TABLE notes (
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
);

CREATE INDEX notes_by_date ON notes (created_at_ms DESC, id, owner_id, team_id, delete_at_ms);

CREATE INDEX notes_processing ON notes (is_processing);

CREATE INDEX notes_recording ON notes (is_recording);

CREATE INDEX notes_by_upload_state ON notes (upload_state) WHERE upload_state IS NOT NULL;

CREATE INDEX notes_deleted ON notes (delete_at_ms) WHERE delete_at_ms IS NOT NULL;

CREATE TABLE segments (
  note_id TEXT NOT NULL,
  segment_index INTEGER NOT NULL,
  start_ms INTEGER NOT NULL,
  end_ms INTEGER NOT NULL,
  is_corrected INTEGER NOT NULL,
  text TEXT NOT NULL,
  server_text TEXT,
  PRIMARY KEY (note_id, segment_index)
) WITHOUT ROWID;

CREATE TABLE translations (
  id TEXT PRIMARY KEY,
  note_id TEXT NOT NULL,
  is_pending INTEGER NOT NULL,
  summary TEXT NOT NULL
);

CREATE INDEX translations_by_note ON translations (note_id);

CREATE INDEX translations_pending ON translations (is_pending);

CREATE TABLE translated_segments (
  translation_id TEXT NOT NULL REFERENCES translations (id) ON DELETE CASCADE,
  segment_index INTEGER NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (translation_id, segment_index)
) WITHOUT ROWID;

CREATE TABLE answers (
  id TEXT PRIMARY KEY,
  note_id TEXT NOT NULL,
  is_pending INTEGER NOT NULL,
  server_answer TEXT NOT NULL
);

CREATE INDEX answers_by_note ON answers (note_id);

CREATE INDEX answers_pending ON answers (is_pending);

CREATE TABLE server_tags (id TEXT PRIMARY KEY, name TEXT, merged_into_id TEXT);

CREATE TABLE tags (id TEXT PRIMARY KEY, resolved_id TEXT NOT NULL, name TEXT NOT NULL);

CREATE TABLE note_tags (
  note_id TEXT NOT NULL,
  tag_id TEXT NOT NULL,
  PRIMARY KEY (note_id, tag_id)
) WITHOUT ROWID;

CREATE INDEX note_tags_by_tag ON note_tags (tag_id);

CREATE TABLE outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  note_id TEXT,
  is_sent INTEGER NOT NULL DEFAULT 0,
  change TEXT NOT NULL
);

CREATE INDEX outbox_by_note ON outbox (note_id);

CREATE TABLE refused_changes (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  note_id TEXT,
  type TEXT NOT NULL,
  error_code TEXT NOT NULL
);

CREATE TABLE stored_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);

CREATE TABLE search_documents (
  id INTEGER PRIMARY KEY,
  note_id TEXT NOT NULL,
  source TEXT NOT NULL,
  segment_offsets TEXT NOT NULL,
  text TEXT NOT NULL,
  UNIQUE (note_id, source)
);

CREATE VIRTUAL TABLE search_index USING fts5 (
  text,
  content = 'search_documents',
  content_rowid = 'id',
  columnsize = 0,
  tokenize = 'trigram case_sensitive 1'
);

CREATE TABLE search_queue (
  note_id TEXT NOT NULL,
  source TEXT NOT NULL,
  PRIMARY KEY (note_id, source)
) WITHOUT ROWID;

INSERT INTO notes VALUES ('11111111-1111-4111-8111-111111111111', '00000000-0000-4000-8000-000000000001', NULL, 1772443800000, NULL, 0, 1, 0, NULL, NULL, 0, NULL, 0, 0, 0, NULL, 0, '{"id":"11111111-1111-4111-8111-111111111111","ownerId":"00000000-0000-4000-8000-000000000001","ownerName":"Owner","teamId":null,"title":"Optics, week 2","createdAt":"2026-03-02T09:30:00.000Z","updatedAt":"2026-03-02T09:30:00.000Z","durationSec":60,"source":"recorded","mode":"quick","languageRequested":"auto","languageDetected":"en","status":"done","errorCode":null,"errorMessage":null,"progress":1,"audioByteCount":1000,"isAudioComplete":true,"remoteAudioKey":"notes/11111111-1111-4111-8111-111111111111/audio.m4a","peaks":[],"transcriptRevision":1,"segmentCount":2,"wordCount":0,"modelVersion":"test","retranscription":null,"hasFreeRetranscription":true,"bookmarks":[],"tagIds":["22222222-2222-4222-8222-222222222222"],"shareLink":null}', '{"id":"11111111-1111-4111-8111-111111111111","ownerId":"00000000-0000-4000-8000-000000000001","ownerName":"Owner","teamId":null,"title":"Optics","createdAt":"2026-03-02T09:30:00.000Z","updatedAt":"2026-03-02T09:30:00.000Z","durationSec":60,"source":"recorded","mode":"quick","languageRequested":"auto","languageDetected":"en","status":"done","errorCode":null,"errorMessage":null,"progress":1,"audioByteCount":1000,"isAudioComplete":true,"remoteAudioKey":"notes/11111111-1111-4111-8111-111111111111/audio.m4a","peaks":[],"transcriptRevision":1,"segmentCount":2,"wordCount":0,"modelVersion":"test","retranscription":null,"hasFreeRetranscription":true,"bookmarks":[],"tagIds":["22222222-2222-4222-8222-222222222222"],"shareLink":null}');

INSERT INTO notes VALUES ('6a50018b-9943-4526-8a2f-48d0e7a1b449', '00000000-0000-4000-8000-000000000001', NULL, 1799563442285, NULL, 0, 0, 0, 'waiting', NULL, 0, 'accounts/00000000-0000-4000-8000-000000000001/6a50018b-9943-4526-8a2f-48d0e7a1b449/original.mp3', 3, 0, 0, NULL, 0, '{"id":"6a50018b-9943-4526-8a2f-48d0e7a1b449","ownerId":"00000000-0000-4000-8000-000000000001","ownerName":"Owner","title":"Interview","languageRequested":"auto","source":"imported","mode":"quick","createdAt":"2027-01-10T06:44:02.285Z","updatedAt":"2027-01-10T06:44:02.285Z","teamId":null,"durationSec":0,"languageDetected":null,"status":"draft","errorCode":null,"errorMessage":null,"progress":0,"audioByteCount":0,"isAudioComplete":false,"remoteAudioKey":null,"peaks":[],"transcriptRevision":0,"segmentCount":0,"wordCount":0,"modelVersion":null,"retranscription":null,"hasFreeRetranscription":true,"bookmarks":[],"tagIds":[],"shareLink":null}', '{"id":"6a50018b-9943-4526-8a2f-48d0e7a1b449","ownerId":"00000000-0000-4000-8000-000000000001","ownerName":"Owner","title":"Interview","languageRequested":"auto","source":"imported","mode":"quick","createdAt":"2027-01-10T06:44:02.285Z","updatedAt":"2027-01-10T06:44:02.285Z","teamId":null,"durationSec":0,"languageDetected":null,"status":"draft","errorCode":null,"errorMessage":null,"progress":0,"audioByteCount":0,"isAudioComplete":false,"remoteAudioKey":null,"peaks":[],"transcriptRevision":0,"segmentCount":0,"wordCount":0,"modelVersion":null,"retranscription":null,"hasFreeRetranscription":true,"bookmarks":[],"tagIds":[],"shareLink":null}');

INSERT INTO segments VALUES ('11111111-1111-4111-8111-111111111111', 0, 0, 5000, 0, 'Light bends in glass.', NULL);

INSERT INTO segments VALUES ('11111111-1111-4111-8111-111111111111', 1, 5000, 10000, 0, 'A prism splits it.', NULL);

INSERT INTO translations VALUES ('33333333-3333-4333-8333-333333333333', '11111111-1111-4111-8111-111111111111', 0, '{"id":"33333333-3333-4333-8333-333333333333","targetLanguage":"fr","transcriptRevision":1,"status":"done","errorCode":null,"progress":1,"modelVersion":"test","createdAt":"2026-03-02T09:30:00.000Z","noteId":"11111111-1111-4111-8111-111111111111","segmentCount":2}');

INSERT INTO translated_segments VALUES ('33333333-3333-4333-8333-333333333333', 0, 'La lumière se courbe.');

INSERT INTO translated_segments VALUES ('33333333-3333-4333-8333-333333333333', 1, 'Un prisme la divise.');

INSERT INTO answers VALUES ('fe98c744-c4bc-4fd0-9da0-0944a9d8af16', '11111111-1111-4111-8111-111111111111', 0, '{"id":"fe98c744-c4bc-4fd0-9da0-0944a9d8af16","kind":"summary","prompt":"","answer":"Glass bends light.","points":[{"text":"Glass bends light.","citations":[{"segmentIndex":0,"startMs":0}],"isChecked":false}],"transcriptRevision":1,"status":"done","errorCode":null,"modelVersion":"test","createdAt":"2026-03-02T09:30:00.000Z","noteId":"11111111-1111-4111-8111-111111111111"}');

INSERT INTO server_tags VALUES ('22222222-2222-4222-8222-222222222222', 'lecture', NULL);

INSERT INTO tags VALUES ('22222222-2222-4222-8222-222222222222', '22222222-2222-4222-8222-222222222222', 'lecture');

INSERT INTO note_tags VALUES ('11111111-1111-4111-8111-111111111111', '22222222-2222-4222-8222-222222222222');

INSERT INTO outbox VALUES (1, '11111111-1111-4111-8111-111111111111', 0, '{"type":"updateNote","params":{"noteId":"11111111-1111-4111-8111-111111111111"},"body":{"title":"Optics, week 2","editedAt":"2027-01-10T06:44:02.254Z"}}');

INSERT INTO outbox VALUES (2, '6a50018b-9943-4526-8a2f-48d0e7a1b449', 0, '{"type":"createNote","params":{"noteId":"6a50018b-9943-4526-8a2f-48d0e7a1b449"},"body":{"title":"Interview","source":"imported","mode":"quick","languageRequested":"auto","createdAt":"2027-01-10T06:44:02.285Z"}}');

INSERT INTO stored_values VALUES ('serverAccount', '{"user":{"id":"00000000-0000-4000-8000-000000000001","email":"owner@example.com","displayName":"Owner","plan":"free","planExpiresAt":null,"productId":null,"teamId":null,"defaultLanguage":"auto","defaultMode":"quick","vocabulary":[],"minutesUsedThisMonth":0,"usageResetsAt":"2026-04-01T00:00:00.000Z"},"team":null,"receivedInvitations":[],"transcriptionLanguages":["ar","de","en","es","fr","ja","zh"]}');

INSERT INTO stored_values VALUES ('syncCursor', '"5"');

INSERT INTO stored_values VALUES ('hasSynced', 'true');

INSERT INTO stored_values VALUES ('preferences', '{"appearance":"dark","isWifiOnlyUpload":false,"recentLanguages":[]}');

INSERT INTO search_documents VALUES (109079852672, '11111111-1111-4111-8111-111111111111', '33333333-3333-4333-8333-333333333333', '[0,22]', 'la lumiere se courbe. un prisme la divise. ');

INSERT INTO search_documents VALUES (109079852673, '11111111-1111-4111-8111-111111111111', 'title', '[0]', 'optics ');

INSERT INTO search_documents VALUES (109079852674, '11111111-1111-4111-8111-111111111111', 'transcript', '[0,22]', 'light bends in glass. a prism splits it. ');

INSERT INTO search_queue VALUES ('11111111-1111-4111-8111-111111111111', 'title');

INSERT INTO search_queue VALUES ('6a50018b-9943-4526-8a2f-48d0e7a1b449', 'title');

INSERT INTO search_index (search_index) VALUES ('rebuild');
