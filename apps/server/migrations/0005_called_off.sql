ALTER TABLE "feedback_requests" ADD COLUMN "called_off_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "feedback_requests"
SET "called_off_at" = CASE "refund_reason" WHEN 'expired' THEN "accept_by" ELSE "due_at" END
WHERE "refund_reason" IN ('expired', 'overdue');
