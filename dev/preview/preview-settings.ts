import { planSchema } from '@sayline/contracts';
import { z } from 'zod';

const previewSettingsSchema = z.object({
  /** The API's address. */
  api: z.url().default(import.meta.env.VITE_API_BASE_URL ?? 'http://127.0.0.1:3000'),
  /** The frame's size, as in `390x844`. */
  size: z.templateLiteral([z.int(), 'x', z.int()]).default('390x844'),
  /** The test login that "Continue with Google" uses, with its plan and used minutes. */
  email: z.string().optional(),
  plan: planSchema.optional(),
  minutesUsed: z.coerce.number().optional(),
  /** The phone's language; the browser's when absent. */
  language: z.string().optional(),
  textScale: z.coerce.number().positive().default(1),
});

export type PreviewSettings = z.infer<typeof previewSettingsSchema>;

/** Reads the page's query parameters. */
export function readPreviewSettings(): PreviewSettings {
  return previewSettingsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}
