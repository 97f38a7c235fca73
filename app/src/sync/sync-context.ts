import type { ApiClient } from '../api/api-client';
import type { LocalDatabase } from '../database/local-database';
import type { NoteFiles } from '../database/remove-note';

export interface SyncContext extends NoteFiles {
  api: ApiClient;
  database: LocalDatabase;
}
