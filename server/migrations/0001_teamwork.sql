CREATE TABLE "agent_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"agent_id" uuid NOT NULL,
	"home_id" uuid,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"name_key" text NOT NULL,
	"name_tokens" "tsvector" NOT NULL,
	"version_id" uuid NOT NULL,
	"content_key" uuid NOT NULL,
	CONSTRAINT "agent_files_agentId_kind_nameKey_homeId_unique" UNIQUE NULLS NOT DISTINCT("agent_id","kind","name_key","home_id")
);
--> statement-breakpoint
CREATE TABLE "agent_file_contents" (
	"key" uuid PRIMARY KEY NOT NULL,
	"size_bytes" integer NOT NULL,
	"mime_type" text NOT NULL,
	"text_state" text NOT NULL,
	"page_count" integer NOT NULL,
	"is_editable" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agent_file_passages" (
	"content_key" uuid NOT NULL,
	"position" integer NOT NULL,
	"text" text NOT NULL,
	"tokens" "tsvector" NOT NULL,
	CONSTRAINT "agent_file_passages_content_key_position_pk" PRIMARY KEY("content_key","position")
);
--> statement-breakpoint
CREATE TABLE "agent_file_sightings" (
	"run_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"page" integer NOT NULL,
	"was_read" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "agent_file_sightings_run_id_file_id_pk" PRIMARY KEY("run_id","file_id")
);
--> statement-breakpoint
CREATE TABLE "agent_file_sources" (
	"id" uuid PRIMARY KEY NOT NULL,
	"answer_id" uuid NOT NULL,
	"channel_id" uuid,
	"task_id" uuid,
	"file_id" uuid NOT NULL,
	"page" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agent_file_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"file_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"content_key" uuid NOT NULL,
	"ending" text NOT NULL,
	"author_id" uuid NOT NULL,
	"restored_from" integer,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "agent_file_versions_fileId_number_unique" UNIQUE("file_id","number")
);
--> statement-breakpoint
CREATE TABLE "device_links" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "device_links_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "setup_links" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"state" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"nonce" text NOT NULL,
	"code_verifier" text NOT NULL,
	"secret_hash" text NOT NULL,
	"callback_url" text NOT NULL,
	"return_url" text NOT NULL,
	"display_name" text,
	"refresh_token" text,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_peers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"call_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"socket_id" text NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"joined_at_version" integer NOT NULL,
	"seen_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "call_peers_callId_memberId_unique" UNIQUE("call_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"channel_id" uuid NOT NULL,
	"started_by" uuid NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "calls_channelId_unique" UNIQUE("channel_id")
);
--> statement-breakpoint
CREATE TABLE "computer_steps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"run_id" uuid NOT NULL,
	"computer_id" uuid NOT NULL,
	"action" json NOT NULL,
	"skill_files" json NOT NULL,
	"state" text NOT NULL,
	"result" json,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "computers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"system" text NOT NULL,
	"folder" text NOT NULL,
	"token_hash" text NOT NULL,
	"socket_id" text,
	"last_seen_at" timestamp(3) with time zone,
	CONSTRAINT "computers_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "computer_pairings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"code" text,
	"machine" json,
	"token_hash" text,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "computer_pairings_ownerId_unique" UNIQUE("owner_id"),
	CONSTRAINT "computer_pairings_code_unique" UNIQUE("code"),
	CONSTRAINT "computer_pairings_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "computer_wrong_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"address" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "permission_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"agent_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"channel_id" uuid,
	"setting" json NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_spending" (
	"hour" timestamp(3) with time zone PRIMARY KEY NOT NULL,
	"credits" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "skill_files" (
	"skill_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "skill_files_skill_id_hash_pk" PRIMARY KEY("skill_id","hash")
);
--> statement-breakpoint
CREATE TABLE "skill_versions" (
	"skill_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"source" text NOT NULL,
	"description" text NOT NULL,
	"files" jsonb NOT NULL,
	"origin" text NOT NULL,
	"restored_from" integer,
	"author_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "skill_versions_skill_id_version_pk" PRIMARY KEY("skill_id","version")
);
--> statement-breakpoint
CREATE TABLE "skills" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"latest_version" integer NOT NULL,
	CONSTRAINT "skills_workspaceId_name_unique" UNIQUE("workspace_id","name")
);
--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"root_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"last_read_seq" integer NOT NULL,
	CONSTRAINT "thread_reads_root_id_member_id_pk" PRIMARY KEY("root_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD COLUMN "refresh_token" text;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "used_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "removed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "presence_facts" ADD COLUMN "announced_obstacle" text;--> statement-breakpoint
ALTER TABLE "presence_facts" ADD COLUMN "announcements" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "digest" text;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "effect" text;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "missing" json;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "refs" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "run_steps" ADD COLUMN "unfinished" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "trial" json;--> statement-breakpoint
ALTER TABLE "runs" ADD COLUMN "attempt_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "agent_skills" ADD COLUMN "skill_id" uuid;--> statement-breakpoint
ALTER TABLE "agent_skills" ADD COLUMN "version" integer;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_owner" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "agent_files" ADD CONSTRAINT "agent_files_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_files" ADD CONSTRAINT "agent_files_home_id_channels_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_file_passages" ADD CONSTRAINT "agent_file_passages_content_key_agent_file_contents_key_fk" FOREIGN KEY ("content_key") REFERENCES "public"."agent_file_contents"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_file_sightings" ADD CONSTRAINT "agent_file_sightings_file_id_agent_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."agent_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_file_sources" ADD CONSTRAINT "agent_file_sources_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_file_sources" ADD CONSTRAINT "agent_file_sources_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_file_sources" ADD CONSTRAINT "agent_file_sources_file_id_agent_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."agent_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_file_versions" ADD CONSTRAINT "agent_file_versions_file_id_agent_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."agent_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_file_versions" ADD CONSTRAINT "agent_file_versions_content_key_agent_file_contents_key_fk" FOREIGN KEY ("content_key") REFERENCES "public"."agent_file_contents"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_file_versions" ADD CONSTRAINT "agent_file_versions_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_links" ADD CONSTRAINT "device_links_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_peers" ADD CONSTRAINT "call_peers_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_peers" ADD CONSTRAINT "call_peers_member_id_profiles_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_started_by_profiles_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "computer_steps" ADD CONSTRAINT "computer_steps_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "computer_steps" ADD CONSTRAINT "computer_steps_computer_id_computers_id_fk" FOREIGN KEY ("computer_id") REFERENCES "public"."computers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "computers" ADD CONSTRAINT "computers_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "computer_pairings" ADD CONSTRAINT "computer_pairings_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permission_changes" ADD CONSTRAINT "permission_changes_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permission_changes" ADD CONSTRAINT "permission_changes_actor_id_profiles_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permission_changes" ADD CONSTRAINT "permission_changes_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_files" ADD CONSTRAINT "skill_files_skill_id_skills_id_fk" FOREIGN KEY ("skill_id") REFERENCES "public"."skills"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_versions" ADD CONSTRAINT "skill_versions_skill_id_skills_id_fk" FOREIGN KEY ("skill_id") REFERENCES "public"."skills"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_versions" ADD CONSTRAINT "skill_versions_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skills" ADD CONSTRAINT "skills_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skills" ADD CONSTRAINT "skills_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_root_id_messages_id_fk" FOREIGN KEY ("root_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_member_id_profiles_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "agent_files_agent_id_version_id_index" ON "agent_files" USING btree ("agent_id","version_id");--> statement-breakpoint
CREATE INDEX "agent_files_content_key_index" ON "agent_files" USING btree ("content_key");--> statement-breakpoint
CREATE INDEX "agent_file_passages_tokens_index" ON "agent_file_passages" USING gin ("tokens");--> statement-breakpoint
CREATE INDEX "agent_file_sightings_file_id_index" ON "agent_file_sightings" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "agent_file_sources_channel_id_id_index" ON "agent_file_sources" USING btree ("channel_id","id");--> statement-breakpoint
CREATE INDEX "agent_file_sources_task_id_id_index" ON "agent_file_sources" USING btree ("task_id","id");--> statement-breakpoint
CREATE INDEX "agent_file_sources_answer_id_index" ON "agent_file_sources" USING btree ("answer_id");--> statement-breakpoint
CREATE INDEX "agent_file_sources_file_id_index" ON "agent_file_sources" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "agent_file_versions_content_key_index" ON "agent_file_versions" USING btree ("content_key");--> statement-breakpoint
CREATE INDEX "call_peers_socket_id_index" ON "call_peers" USING btree ("socket_id");--> statement-breakpoint
CREATE INDEX "computer_steps_computer_id_index" ON "computer_steps" USING btree ("computer_id");--> statement-breakpoint
CREATE INDEX "computers_owner_id_index" ON "computers" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "permission_changes_agent_id_id_index" ON "permission_changes" USING btree ("agent_id","id");--> statement-breakpoint
CREATE INDEX "permission_changes_channel_id_index" ON "permission_changes" USING btree ("channel_id");--> statement-breakpoint
ALTER TABLE "agent_skills" ADD CONSTRAINT "agent_skills_skill_id_skills_id_fk" FOREIGN KEY ("skill_id") REFERENCES "public"."skills"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_created_by_index" ON "invites" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "runs_agent_id_ended_at_index" ON "runs" USING btree ("agent_id","ended_at");