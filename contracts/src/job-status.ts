import { z } from 'zod';

export const jobStatusSchema = z.enum(['pending', 'done', 'failed']);
export type JobStatus = z.infer<typeof jobStatusSchema>;
