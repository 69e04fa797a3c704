CREATE TABLE "overrides" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dispatcher_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"summary" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "overrides" ADD CONSTRAINT "overrides_dispatcher_id_dispatchers_id_fk" FOREIGN KEY ("dispatcher_id") REFERENCES "public"."dispatchers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "overrides_created_index" ON "overrides" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "overrides_subject_index" ON "overrides" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "duty_sessions_vehicle_index" ON "duty_sessions" USING btree ("vehicle_id","started_at");--> statement-breakpoint
CREATE INDEX "expenses_status_index" ON "expenses" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_bill_date_index" ON "expenses" USING btree ("bill_date");--> statement-breakpoint
CREATE INDEX "face_checks_created_index" ON "face_checks" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "trip_code_attempts_outcome_index" ON "trip_code_attempts" USING btree ("outcome","received_at");--> statement-breakpoint
CREATE INDEX "trips_open_attempts_index" ON "trips" USING btree ("code_attempts") WHERE "trips"."status" in ('assigned', 'in_progress');