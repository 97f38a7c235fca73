import { deletePartsJob, joinAudioJob } from '../audio/join-audio-job';
import type { Job } from '../jobs/job';
import { recognizeChunkJob } from './chunk-job';
import { decodeAudioJob, decodeShortAudioJob } from './decode-job';
import { recognizeProvisionalJob } from './provisional-job';
import { resumeHeldNotesJob } from './resume-held-notes';
import { deleteRunObjectsJob } from './runs';

export const transcriptionJobs: Job<unknown>[] = [
  decodeAudioJob,
  decodeShortAudioJob,
  deletePartsJob,
  deleteRunObjectsJob,
  joinAudioJob,
  recognizeChunkJob,
  recognizeProvisionalJob,
  resumeHeldNotesJob,
];
