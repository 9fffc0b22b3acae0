CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "presence_facts" ADD COLUMN "announced_obstacle" text;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "missing" json;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "refs" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "unfinished" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "runs_agent_id_ended_at_index" ON "runs" USING btree ("agent_id","ended_at");