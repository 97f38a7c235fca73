ALTER TABLE "transcription_runs" ADD COLUMN "provisional_chunks" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "notes" DROP COLUMN "provisional_text";--> statement-breakpoint
ALTER TABLE "transcription_runs" DROP COLUMN "provisional_chunk";