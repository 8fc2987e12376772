ALTER TABLE "ledger_entries" ADD COLUMN "paid_to" text;--> statement-breakpoint
CREATE INDEX "comments_time" ON "comments" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "votes_time" ON "votes" USING brin ("created_at");