CREATE TABLE "deletions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email_hash" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"erased_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "suggestion_uses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "translation_cache" (
	"hash" text PRIMARY KEY NOT NULL,
	"source_lang" text NOT NULL,
	"target_lang" text NOT NULL,
	"text" text NOT NULL,
	"result" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "message_senders" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"recent" integer NOT NULL,
	"turn" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_answers" (
	"user_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"card_id" text NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "card_answers_user_id_client_id_pk" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "card_tallies" (
	"user_id" uuid NOT NULL,
	"language" text NOT NULL,
	"due_time" bigint NOT NULL,
	"cards" integer NOT NULL,
	CONSTRAINT "card_tallies_user_id_language_due_time_pk" PRIMARY KEY("user_id","language","due_time")
);
--> statement-breakpoint
CREATE TABLE "collections" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_undos" (
	"expression_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	CONSTRAINT "review_undos_expression_id_client_id_pk" PRIMARY KEY("expression_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"sign_in" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "push_devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voice_nodes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voice_rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid NOT NULL,
	"host_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"lang_code" text NOT NULL,
	"max_speakers" integer NOT NULL,
	"age_group" text NOT NULL,
	"state" text NOT NULL,
	"members" jsonb NOT NULL,
	"empty_since" bigint,
	"demoted" jsonb NOT NULL,
	"visitors" jsonb NOT NULL,
	"apart" jsonb NOT NULL,
	"node_id" uuid NOT NULL,
	"channel_name" text NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "feedback_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"app_version" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "moderation_log_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"moderator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"user_id" uuid NOT NULL,
	"report_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reports_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"reporter_id" uuid,
	"reported_user_id" uuid NOT NULL,
	"age_group" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"correction_id" uuid,
	"reason" text NOT NULL,
	"detail" text,
	"snapshot" jsonb,
	"snapshot_expires_at" timestamp (3) with time zone,
	"state" text DEFAULT 'open' NOT NULL,
	"announced" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "writing_corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"entry_id" uuid NOT NULL,
	"author_id" text NOT NULL,
	"partner_id" uuid,
	"client_id" text NOT NULL,
	"original" text NOT NULL,
	"corrected" text NOT NULL,
	"note" text,
	"diff" jsonb NOT NULL,
	"checked" text,
	"unread" boolean NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "writing_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" text,
	"lang_code" text NOT NULL,
	"language" text NOT NULL,
	"prompt_id" text NOT NULL,
	"prompt" text NOT NULL,
	"text" text NOT NULL,
	"visibility" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"local_date" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "conversation_members" ADD COLUMN "muted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD COLUMN "changes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "opener_unread" integer;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "invitee_unread" integer;--> statement-breakpoint
ALTER TABLE "corrections" ADD COLUMN "hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "search_text" text;--> statement-breakpoint
ALTER TABLE "expressions" ADD COLUMN "mistake" text;--> statement-breakpoint
ALTER TABLE "expressions" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "expressions" ADD COLUMN "revision" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "expressions" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "expressions" ADD COLUMN "deletions" text[];--> statement-breakpoint
ALTER TABLE "expressions" ADD COLUMN "restorations" text[];--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "timezone" text;--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "applied_for" uuid;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "changed_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "deletions" ADD CONSTRAINT "deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestion_uses" ADD CONSTRAINT "suggestion_uses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_senders" ADD CONSTRAINT "message_senders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_answers" ADD CONSTRAINT "card_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_tallies" ADD CONSTRAINT "card_tallies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_undos" ADD CONSTRAINT "review_undos_expression_id_expressions_id_fk" FOREIGN KEY ("expression_id") REFERENCES "public"."expressions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_sign_in_tokens_hash_fk" FOREIGN KEY ("sign_in") REFERENCES "public"."tokens"("hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_rooms" ADD CONSTRAINT "voice_rooms_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "writing_corrections" ADD CONSTRAINT "writing_corrections_entry_id_writing_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."writing_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "writing_corrections" ADD CONSTRAINT "writing_corrections_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "writing_entries" ADD CONSTRAINT "writing_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deletions_email_hash_index" ON "deletions" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "suggestion_uses_user_id_created_at_index" ON "suggestion_uses" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "translation_cache_created_at_index" ON "translation_cache" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "push_devices_user_id_index" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "voice_rooms_created_at_id_index" ON "voice_rooms" USING btree ("created_at","id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "voice_rooms_creator_id_index" ON "voice_rooms" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "feedback_position_index" ON "feedback" USING btree ("position");--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "moderation_log_position_index" ON "moderation_log" USING btree ("position");--> statement-breakpoint
CREATE INDEX "moderation_log_user_id_index" ON "moderation_log" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_state_position_index" ON "reports" USING btree ("state","position");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_created_at_index" ON "reports" USING btree ("reporter_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_reported_user_id_index" ON "reports" USING btree ("reported_user_id");--> statement-breakpoint
CREATE INDEX "reports_snapshot_expires_at_index" ON "reports" USING btree ("snapshot_expires_at");--> statement-breakpoint
CREATE INDEX "reports_unannounced_index" ON "reports" USING btree ("position") WHERE not "reports"."announced";--> statement-breakpoint
CREATE UNIQUE INDEX "writing_corrections_author_id_client_id_index" ON "writing_corrections" USING btree ("author_id","client_id");--> statement-breakpoint
CREATE INDEX "writing_corrections_entry_id_index" ON "writing_corrections" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "writing_corrections_partner_id_created_at_index" ON "writing_corrections" USING btree ("partner_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "writing_entries_user_id_local_date_language_index" ON "writing_entries" USING btree ("user_id","local_date","language");--> statement-breakpoint
CREATE UNIQUE INDEX "writing_entries_user_id_client_id_index" ON "writing_entries" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "writing_entries_user_id_created_at_index" ON "writing_entries" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "users_suspended_index" ON "users" USING btree ("id") WHERE "users"."status" = 'suspended';--> statement-breakpoint
CREATE INDEX "messages_unfolded_index" ON "messages" USING btree ("conversation_id") WHERE "messages"."search_text" is null;--> statement-breakpoint
CREATE INDEX "expressions_learned" ON "expressions" USING btree ("user_id","due_at","position") WHERE interval_days > 0 and deleted_at is null;--> statement-breakpoint
CREATE INDEX "expressions_learned_by_language" ON "expressions" USING btree ("user_id",split_part(lang_code, '-', 1),"due_at","position") WHERE interval_days > 0 and deleted_at is null;--> statement-breakpoint
CREATE INDEX "expressions_new" ON "expressions" USING btree ("user_id",(source = 'import'),"position") WHERE interval_days = 0 and deleted_at is null;--> statement-breakpoint
CREATE INDEX "expressions_new_by_language" ON "expressions" USING btree ("user_id",split_part(lang_code, '-', 1),(source = 'import'),"position") WHERE interval_days = 0 and deleted_at is null;--> statement-breakpoint
CREATE INDEX "expressions_deleted" ON "expressions" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "reviews_applied_for_reviewed_at_index" ON "reviews" USING btree ("applied_for","reviewed_at");--> statement-breakpoint
CREATE INDEX "profiles_changed_in_index" ON "profiles" USING btree ("changed_in");