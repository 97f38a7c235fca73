CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_subject" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"default_language" text DEFAULT 'auto' NOT NULL,
	"default_mode" text DEFAULT 'quick' NOT NULL,
	"vocabulary" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_google_subject_unique" UNIQUE("google_subject")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"note_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"prompt" text NOT NULL,
	"points" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"transcript_revision" integer NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"error_code" text,
	"model_version" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"platform" text NOT NULL,
	"subscription_id" text NOT NULL,
	"replaced_subscription_id" text,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "purchases_platform_subscription_id_unique" UNIQUE("platform","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "job_heartbeats" (
	"job_id" bigint PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_request_windows" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp with time zone DEFAULT now() NOT NULL,
	"request_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookmarks" (
	"note_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position_ms" integer NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bookmarks_note_id_id_pk" PRIMARY KEY("note_id","id")
);
--> statement-breakpoint
CREATE TABLE "deleted_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"deleted_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"team_id" uuid,
	"title" text NOT NULL,
	"has_custom_title" boolean NOT NULL,
	"source" text NOT NULL,
	"mode" text NOT NULL,
	"language_requested" text NOT NULL,
	"language_detected" text,
	"status" text DEFAULT 'draft' NOT NULL,
	"error_code" text,
	"error_message" text,
	"progress" real DEFAULT 0 NOT NULL,
	"duration_ms" integer DEFAULT 0 NOT NULL,
	"audio_byte_count" integer DEFAULT 0 NOT NULL,
	"is_audio_complete" boolean DEFAULT false NOT NULL,
	"remote_audio_key" text,
	"peaks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"provisional_text" text,
	"transcript_revision" integer DEFAULT 0 NOT NULL,
	"segment_count" integer DEFAULT 0 NOT NULL,
	"word_count" integer DEFAULT 0 NOT NULL,
	"model_version" text,
	"retranscription" jsonb,
	"has_free_retranscription" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "segments" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"note_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"start_ms" integer NOT NULL,
	"end_ms" integer NOT NULL,
	"text" text NOT NULL,
	"is_corrected" boolean DEFAULT false NOT NULL,
	CONSTRAINT "segments_note_id_index_pk" PRIMARY KEY("note_id","index")
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"id" text PRIMARY KEY NOT NULL,
	"note_id" uuid NOT NULL,
	"include_audio" boolean NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "share_links_note_id_unique" UNIQUE("note_id")
);
--> statement-breakpoint
CREATE TABLE "field_edits" (
	"user_id" uuid NOT NULL,
	"field_key" text NOT NULL,
	"note_id" uuid,
	"edited_at" timestamp with time zone NOT NULL,
	CONSTRAINT "field_edits_user_id_field_key_pk" PRIMARY KEY("user_id","field_key")
);
--> statement-breakpoint
CREATE TABLE "sync_changes" (
	"user_id" uuid NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"page_index" integer NOT NULL,
	"parent_note_id" uuid,
	"version" bigint NOT NULL,
	CONSTRAINT "sync_changes_pk" PRIMARY KEY("user_id","entity_type","entity_id","page_index")
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "note_tags" (
	"note_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	CONSTRAINT "note_tags_note_id_tag_id_pk" PRIMARY KEY("note_id","tag_id")
);
--> statement-breakpoint
CREATE TABLE "removed_tags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"merged_into_id" uuid
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	CONSTRAINT "tags_owner_id_name_key_unique" UNIQUE("owner_id","name_key")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "invitations_email_team_id_unique" UNIQUE("email","team_id")
);
--> statement-breakpoint
CREATE TABLE "team_seats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"user_id" uuid,
	CONSTRAINT "team_seats_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"seat_limit" integer NOT NULL,
	CONSTRAINT "teams_owner_id_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "audio_parts" (
	"note_id" uuid NOT NULL,
	"byte_offset" integer NOT NULL,
	"byte_count" integer NOT NULL,
	"object_key" text NOT NULL,
	"adts_byte_count" integer,
	"adts_duration_ms" double precision,
	CONSTRAINT "audio_parts_note_id_byte_offset_pk" PRIMARY KEY("note_id","byte_offset")
);
--> statement-breakpoint
CREATE TABLE "transcription_chunks" (
	"run_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"samples_key" text,
	"words" jsonb,
	"language" text,
	"is_defective" boolean DEFAULT false NOT NULL,
	CONSTRAINT "transcription_chunks_run_id_index_pk" PRIMARY KEY("run_id","index")
);
--> statement-breakpoint
CREATE TABLE "transcription_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"note_id" uuid NOT NULL,
	"is_retranscription" boolean DEFAULT false NOT NULL,
	"charge_id" uuid,
	"has_free_language_change" boolean DEFAULT true NOT NULL,
	"language_requested" text NOT NULL,
	"language_decided" text,
	"error_code" text,
	"scheduled_chunk_count" integer DEFAULT 0 NOT NULL,
	"is_fully_scheduled" boolean DEFAULT false NOT NULL,
	"merged_chunk_count" integer DEFAULT 0 NOT NULL,
	"assembly" jsonb NOT NULL,
	"watched_until" timestamp with time zone,
	"has_provisional_job" boolean DEFAULT false NOT NULL,
	"provisional_end_ms" integer DEFAULT 0 NOT NULL,
	"provisional_chunk" jsonb,
	CONSTRAINT "transcription_runs_note_id_unique" UNIQUE("note_id")
);
--> statement-breakpoint
CREATE TABLE "translated_segments" (
	"translation_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"text" text NOT NULL,
	"source_text" text NOT NULL,
	CONSTRAINT "translated_segments_translation_id_index_pk" PRIMARY KEY("translation_id","index")
);
--> statement-breakpoint
CREATE TABLE "translations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"note_id" uuid NOT NULL,
	"target_language" text NOT NULL,
	"transcript_revision" integer NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"error_code" text,
	"progress" real DEFAULT 0 NOT NULL,
	"has_all_segments" boolean DEFAULT false NOT NULL,
	"model_version" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "translations_note_language_unique" UNIQUE("note_id","target_language")
);
--> statement-breakpoint
CREATE TABLE "deleted_member_usage" (
	"seat_id" uuid NOT NULL,
	"month" date NOT NULL,
	"seconds" integer NOT NULL,
	CONSTRAINT "deleted_member_usage_seat_id_month_pk" PRIMARY KEY("seat_id","month")
);
--> statement-breakpoint
CREATE TABLE "usage_entries" (
	"note_id" uuid NOT NULL,
	"charge_key" text NOT NULL,
	"user_id" uuid NOT NULL,
	"seat_id" uuid,
	"month" date NOT NULL,
	"seconds" integer NOT NULL,
	CONSTRAINT "usage_entries_note_id_charge_key_pk" PRIMARY KEY("note_id","charge_key")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_request_windows" ADD CONSTRAINT "model_request_windows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_notes" ADD CONSTRAINT "deleted_notes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "segments" ADD CONSTRAINT "segments_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_edits" ADD CONSTRAINT "field_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_edits" ADD CONSTRAINT "field_edits_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_changes" ADD CONSTRAINT "sync_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_changes" ADD CONSTRAINT "sync_changes_parent_note_id_notes_id_fk" FOREIGN KEY ("parent_note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_tags" ADD CONSTRAINT "note_tags_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_tags" ADD CONSTRAINT "note_tags_tag_id_tags_id_fk" FOREIGN KEY ("tag_id") REFERENCES "public"."tags"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_tags" ADD CONSTRAINT "removed_tags_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_tags" ADD CONSTRAINT "removed_tags_merged_into_id_tags_id_fk" FOREIGN KEY ("merged_into_id") REFERENCES "public"."tags"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_seats" ADD CONSTRAINT "team_seats_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_seats" ADD CONSTRAINT "team_seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audio_parts" ADD CONSTRAINT "audio_parts_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcription_chunks" ADD CONSTRAINT "transcription_chunks_run_id_transcription_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."transcription_runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcription_runs" ADD CONSTRAINT "transcription_runs_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "translated_segments" ADD CONSTRAINT "translated_segments_translation_id_translations_id_fk" FOREIGN KEY ("translation_id") REFERENCES "public"."translations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "translations" ADD CONSTRAINT "translations_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_member_usage" ADD CONSTRAINT "deleted_member_usage_seat_id_team_seats_id_fk" FOREIGN KEY ("seat_id") REFERENCES "public"."team_seats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_entries" ADD CONSTRAINT "usage_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_email_index" ON "users" USING btree ("email");--> statement-breakpoint
CREATE INDEX "answers_note_id_index" ON "answers" USING btree ("note_id");--> statement-breakpoint
CREATE INDEX "answers_pending_index" ON "answers" USING btree ("note_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "purchases_replaced_subscription_id_index" ON "purchases" USING btree ("replaced_subscription_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deleted_notes_owner_id_index" ON "deleted_notes" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "notes_owner_id_index" ON "notes" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "notes_team_id_index" ON "notes" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "field_edits_note_id_index" ON "field_edits" USING btree ("note_id");--> statement-breakpoint
CREATE INDEX "sync_changes_user_id_version_index" ON "sync_changes" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sync_changes_parent_note_id_index" ON "sync_changes" USING btree ("parent_note_id");--> statement-breakpoint
CREATE INDEX "note_tags_tag_id_index" ON "note_tags" USING btree ("tag_id");--> statement-breakpoint
CREATE INDEX "removed_tags_owner_id_index" ON "removed_tags" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "removed_tags_merged_into_id_index" ON "removed_tags" USING btree ("merged_into_id");--> statement-breakpoint
CREATE INDEX "team_seats_team_id_index" ON "team_seats" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "audio_parts_note_id_adts_duration_ms_index" ON "audio_parts" USING btree ("note_id","adts_duration_ms");--> statement-breakpoint
CREATE INDEX "translations_pending_index" ON "translations" USING btree ("note_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "usage_entries_user_id_month_index" ON "usage_entries" USING btree ("user_id","month");--> statement-breakpoint
CREATE INDEX "usage_entries_seat_id_month_index" ON "usage_entries" USING btree ("seat_id","month");