// The next pull or search rebuilds the queued documents, with their spaces encoded.
export const encodeSearchSpaces = [
  'INSERT OR IGNORE INTO search_queue (note_id, source) SELECT note_id, source FROM search_documents',
];
