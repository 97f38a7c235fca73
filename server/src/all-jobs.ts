import { deleteAccountObjectsJob } from './accounts/delete-account';
import { deleteExpiredSessionsJob } from './accounts/sessions';
import { answerJob } from './answers/answer-job';
import { titleJob } from './answers/title-job';
import { refreshDuePurchasesJob, refreshPurchaseJob } from './billing/refresh-purchase-jobs';
import { cleanQueueJob } from './jobs/clean-queue-job';
import type { Job } from './jobs/job';
import { deleteNoteObjectsJob } from './notes/note-objects';
import { transcriptionJobs } from './transcription/transcription-jobs';
import { translationJob } from './translations/translation-job';
import { startMonthJob } from './usage/start-month-job';

export const allJobs: Job<unknown>[] = [
  answerJob,
  cleanQueueJob,
  deleteAccountObjectsJob,
  deleteExpiredSessionsJob,
  deleteNoteObjectsJob,
  refreshDuePurchasesJob,
  refreshPurchaseJob,
  startMonthJob,
  titleJob,
  translationJob,
  ...transcriptionJobs,
];
