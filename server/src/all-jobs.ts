import { deleteExpiredSessionsJob } from './accounts/sessions';
import { cleanQueueJob } from './jobs/clean-queue-job';
import type { Job } from './jobs/job';
import { deleteNoteObjectsJob } from './notes/note-objects';

export const allJobs: Job<unknown>[] = [
  cleanQueueJob,
  deleteExpiredSessionsJob,
  deleteNoteObjectsJob,
];
