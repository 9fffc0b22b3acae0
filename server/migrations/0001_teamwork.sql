CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"root_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"last_read_seq" integer NOT NULL,
	CONSTRAINT "thread_reads_root_id_member_id_pk" PRIMARY KEY("root_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "presence_facts" ADD COLUMN "announced_obstacle" text;--> statement-breakpoint
ALTER TABLE "presence_facts" ADD COLUMN "announcements" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "missing" json;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "refs" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "unfinished" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_root_id_messages_id_fk" FOREIGN KEY ("root_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_member_id_profiles_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "runs_agent_id_ended_at_index" ON "runs" USING btree ("agent_id","ended_at");