ALTER TABLE "workspaces" ADD COLUMN "deleted_at" timestamp(3) with time zone;--> statement-breakpoint
CREATE INDEX "activity_items_workspace_id_index" ON "activity_items" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "activity_items_channel_id_index" ON "activity_items" USING btree ("channel_id");--> statement-breakpoint
CREATE INDEX "messages_countable_index" ON "messages" USING btree ("channel_id","seq","author_id","parent_id") WHERE not "messages"."deleted" and "messages"."notice" is null;--> statement-breakpoint
CREATE INDEX "runs_workspace_id_index" ON "runs" USING btree ("workspace_id");