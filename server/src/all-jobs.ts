import { deleteExpiredSessionsJob } from './accounts/sessions';
import { answerJob } from './answers/answer-job';
import { titleJob } from './answers/title-job';
import { cleanQueueJob } from './jobs/clean-queue-job';
import type { Job } from './jobs/job';
import { deleteNoteObjectsJob } from './notes/note-objects';
import { translationJob } from './translations/translation-job';

export const allJobs: Job<unknown>[] = [
  answerJob,
  cleanQueueJob,
  deleteExpiredSessionsJob,
  deleteNoteObjectsJob,
  titleJob,
  translationJob,
];
