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
ALTER TABLE "conversation_members" ADD COLUMN "muted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD COLUMN "changes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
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
ALTER TABLE "card_tallies" ADD CONSTRAINT "card_tallies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_undos" ADD CONSTRAINT "review_undos_expression_id_expressions_id_fk" FOREIGN KEY ("expression_id") REFERENCES "public"."expressions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_unfolded_index" ON "messages" USING btree ("conversation_id") WHERE "messages"."search_text" is null;--> statement-breakpoint
CREATE INDEX "expressions_learned" ON "expressions" USING btree ("user_id","due_at","position") WHERE interval_days > 0 and deleted_at is null;--> statement-breakpoint
CREATE INDEX "expressions_learned_by_language" ON "expressions" USING btree ("user_id",split_part(lang_code, '-', 1),"due_at","position") WHERE interval_days > 0 and deleted_at is null;--> statement-breakpoint
CREATE INDEX "expressions_new" ON "expressions" USING btree ("user_id",(source = 'import'),"position") WHERE interval_days = 0 and deleted_at is null;--> statement-breakpoint
CREATE INDEX "expressions_new_by_language" ON "expressions" USING btree ("user_id",split_part(lang_code, '-', 1),(source = 'import'),"position") WHERE interval_days = 0 and deleted_at is null;--> statement-breakpoint
CREATE INDEX "expressions_deleted" ON "expressions" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "reviews_applied_for_reviewed_at_index" ON "reviews" USING btree ("applied_for","reviewed_at");