import { z } from 'zod';
import { MAX_EMAIL_LENGTH, MAX_VOCABULARY_TERM_COUNT, MAX_VOCABULARY_TERM_LENGTH } from './limits';
import { recordingModeSchema } from './note';
import { countSchema, idSchema, timestampSchema } from './primitives';
import { planSchema, productIdSchema } from './purchase';
import { createTextSchema, simplifyText } from './text';

export const emailSchema = z
  .string()
  .overwrite(simplifyText)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .regex(z.regexes.email, 'must be an email address');

export const vocabularyTermSchema = createTextSchema(MAX_VOCABULARY_TERM_LENGTH);
export const vocabularySchema = z.array(vocabularyTermSchema).max(MAX_VOCABULARY_TERM_COUNT);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  /** The plan in force now: `free` after expiry, `teams` for a member of a team that is paid for. */
  plan: planSchema,
  planExpiresAt: timestampSchema.nullable(),
  /** The subscription that this user pays for. A member's seat in a team is not one. */
  productId: productIdSchema.nullable(),
  teamId: idSchema.nullable(),
  defaultLanguage: z.string(),
  defaultMode: recordingModeSchema,
  vocabulary: z.array(z.string()),
  minutesUsedThisMonth: countSchema,
  /** The start of the next UTC month, when `minutesUsedThisMonth` returns to 0. */
  usageResetsAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

const teamSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  seatLimit: countSchema,
  /** False after the owner's plan has expired: notes stay readable, inviting and moving stop. */
  isActive: z.boolean(),
  memberIds: z.array(idSchema),
  members: z.array(z.object({ id: idSchema, email: z.string(), displayName: z.string() })),
  /** Pending invitations, each of which holds a seat. Empty for a member other than the owner. */
  invitations: z.array(z.object({ id: idSchema, email: z.string() })),
});
export type Team = z.infer<typeof teamSchema>;

const receivedInvitationSchema = z.object({
  id: idSchema,
  teamName: z.string(),
  ownerName: z.string(),
  ownerEmail: z.string(),
});
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

export const accountSchema = z.object({
  user: userSchema,
  team: teamSchema.nullable(),
  receivedInvitations: z.array(receivedInvitationSchema),
  /** The BCP-47 codes that this server's recognizer transcribes. */
  transcriptionLanguages: z.array(z.string()),
});
export type Account = z.infer<typeof accountSchema>;
