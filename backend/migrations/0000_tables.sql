CREATE TABLE "dispatchers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"full_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"token_version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"username" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"type" text NOT NULL,
	"number" text NOT NULL,
	"expiry" date NOT NULL,
	CONSTRAINT "documents_type_valid" CHECK ("documents"."type" in ('license', 'id', 'visa', 'other'))
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"full_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"token_version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"phone" text NOT NULL,
	"phone_digits" text GENERATED ALWAYS AS (regexp_replace(translate(phone, '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹', '01234567890123456789'), '[^0-9]', '', 'g')) STORED,
	"staff_id" text NOT NULL,
	"photo_url" text,
	"employment_start" date DEFAULT now() NOT NULL,
	"role" text DEFAULT 'Driver' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "break_periods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"driver_ended_at" timestamp (3) with time zone,
	CONSTRAINT "break_periods_end_after_start" CHECK ("break_periods"."ended_at" >= "break_periods"."started_at")
);
--> statement-breakpoint
CREATE TABLE "duty_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"start_odometer_km" integer NOT NULL,
	"end_odometer_km" integer,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"face_check" text DEFAULT 'passed' NOT NULL,
	"face_selfie_url" text,
	"state" text DEFAULT 'online' NOT NULL,
	"driver_ended_at" timestamp (3) with time zone,
	CONSTRAINT "duty_sessions_state_valid" CHECK ("duty_sessions"."state" in ('online', 'break', 'ended')),
	CONSTRAINT "duty_sessions_face_check_valid" CHECK ("duty_sessions"."face_check" in ('pending', 'passed', 'failed')),
	CONSTRAINT "duty_sessions_state_matches_end" CHECK (("duty_sessions"."state" = 'ended') = ("duty_sessions"."ended_at" is not null)),
	CONSTRAINT "duty_sessions_end_after_start" CHECK ("duty_sessions"."ended_at" >= "duty_sessions"."started_at"),
	CONSTRAINT "duty_sessions_odometer_in_range" CHECK ("duty_sessions"."start_odometer_km" between 0 and 9999999),
	CONSTRAINT "duty_sessions_distance_in_range" CHECK ("duty_sessions"."end_odometer_km" - "duty_sessions"."start_odometer_km" between 0 and 1500)
);
--> statement-breakpoint
CREATE TABLE "location_points" (
	"session_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "location_points_session_id_recorded_at_pk" PRIMARY KEY("session_id","recorded_at"),
	CONSTRAINT "location_points_position_valid" CHECK ("location_points"."lat" between -90 and 90 and "location_points"."lon" between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"session_id" uuid,
	"type" text NOT NULL,
	"amount" numeric(10, 2) NOT NULL,
	"currency" text NOT NULL,
	"bill_date" date NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"photo_url" text NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"reviewer_comment" text,
	"reviewed_at" timestamp (3) with time zone,
	"is_unread" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "expenses_type_valid" CHECK ("expenses"."type" in ('fuel', 'parking', 'toll')),
	CONSTRAINT "expenses_status_valid" CHECK ("expenses"."status" in ('submitted', 'approved', 'rejected')),
	CONSTRAINT "expenses_amount_in_range" CHECK ("expenses"."amount" between 0.01 and 5000)
);
--> statement-breakpoint
CREATE TABLE "enrolment_photos" (
	"media_file_id" uuid PRIMARY KEY NOT NULL,
	"driver_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "face_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"selfie_url" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"failure_reason" text,
	"distance" double precision,
	"attempt_number" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "face_checks_status_valid" CHECK ("face_checks"."status" in ('pending', 'passed', 'failed')),
	CONSTRAINT "face_checks_failure_reason_valid" CHECK ("face_checks"."failure_reason" in ('no_face', 'several_faces', 'too_dark', 'no_match', 'not_enrolled', 'timeout', 'verifier_error'))
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"duration_ms" integer,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "media_files_kind_valid" CHECK ("media_files"."kind" in ('expense_photo', 'selfie', 'voice_clip', 'enrolment_photo'))
);
--> statement-breakpoint
CREATE TABLE "trip_code_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"session_id" uuid,
	"action" text NOT NULL,
	"outcome" text NOT NULL,
	"occurred_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "trip_code_attempts_action_valid" CHECK ("trip_code_attempts"."action" in ('start', 'finish'))
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"scheduled_at" timestamp (3) with time zone NOT NULL,
	"pickup_area" text,
	"pickup_address" text NOT NULL,
	"pickup_lat" double precision NOT NULL,
	"pickup_lon" double precision NOT NULL,
	"drop_area" text,
	"drop_address" text NOT NULL,
	"drop_lat" double precision NOT NULL,
	"drop_lon" double precision NOT NULL,
	"passenger_type" text NOT NULL,
	"passenger_name" text NOT NULL,
	"passenger_count" integer DEFAULT 1 NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"start_code" text NOT NULL,
	"finish_code" text NOT NULL,
	"status" text DEFAULT 'assigned' NOT NULL,
	"started_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	"code_attempts" integer DEFAULT 0 NOT NULL,
	"previous_driver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "trips_status_valid" CHECK ("trips"."status" in ('assigned', 'in_progress', 'completed', 'cancelled')),
	CONSTRAINT "trips_passenger_type_valid" CHECK ("trips"."passenger_type" in ('technician', 'customer')),
	CONSTRAINT "trips_passenger_count_positive" CHECK ("trips"."passenger_count" > 0),
	CONSTRAINT "trips_pickup_position_valid" CHECK ("trips"."pickup_lat" between -90 and 90 and "trips"."pickup_lon" between -180 and 180),
	CONSTRAINT "trips_drop_position_valid" CHECK ("trips"."drop_lat" between -90 and 90 and "trips"."drop_lon" between -180 and 180),
	CONSTRAINT "trips_start_code_four_digits" CHECK ("trips"."start_code" ~ '^[0-9]{4}$'),
	CONSTRAINT "trips_finish_code_four_digits" CHECK ("trips"."finish_code" ~ '^[0-9]{4}$'),
	CONSTRAINT "trips_code_attempts_not_negative" CHECK ("trips"."code_attempts" >= 0)
);
--> statement-breakpoint
CREATE TABLE "driver_vehicles" (
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	CONSTRAINT "driver_vehicles_driver_id_vehicle_id_pk" PRIMARY KEY("driver_id","vehicle_id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"qr_code" text NOT NULL,
	"plate" text NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"last_odometer_km" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "vehicles_qr_code_unique" UNIQUE("qr_code"),
	CONSTRAINT "vehicles_odometer_in_range" CHECK ("vehicles"."last_odometer_km" between 0 and 9999999)
);
--> statement-breakpoint
CREATE TABLE "voice_clips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid NOT NULL,
	"sender_name" text NOT NULL,
	"sender_role" text DEFAULT 'driver' NOT NULL,
	"audio_url" text NOT NULL,
	"duration_ms" integer NOT NULL,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "voice_clips_sender_role_valid" CHECK ("voice_clips"."sender_role" in ('driver', 'dispatcher')),
	CONSTRAINT "voice_clips_duration_in_range" CHECK ("voice_clips"."duration_ms" between 500 and 60000)
);
--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "break_periods" ADD CONSTRAINT "break_periods_session_id_duty_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."duty_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duty_sessions" ADD CONSTRAINT "duty_sessions_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duty_sessions" ADD CONSTRAINT "duty_sessions_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_points" ADD CONSTRAINT "location_points_session_id_duty_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."duty_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_session_id_duty_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."duty_sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolment_photos" ADD CONSTRAINT "enrolment_photos_media_file_id_media_files_id_fk" FOREIGN KEY ("media_file_id") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolment_photos" ADD CONSTRAINT "enrolment_photos_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_checks" ADD CONSTRAINT "face_checks_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_code_attempts" ADD CONSTRAINT "trip_code_attempts_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_code_attempts" ADD CONSTRAINT "trip_code_attempts_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_code_attempts" ADD CONSTRAINT "trip_code_attempts_session_id_duty_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."duty_sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_vehicles" ADD CONSTRAINT "driver_vehicles_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_vehicles" ADD CONSTRAINT "driver_vehicles_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "dispatchers_username_unique" ON "dispatchers" USING btree (lower(btrim("username")));--> statement-breakpoint
CREATE INDEX "documents_driver_index" ON "documents" USING btree ("driver_id");--> statement-breakpoint
CREATE UNIQUE INDEX "drivers_phone_unique" ON "drivers" USING btree (nullif(right("phone_digits", 9), ''));--> statement-breakpoint
CREATE UNIQUE INDEX "drivers_staff_id_unique" ON "drivers" USING btree (lower(btrim("staff_id")));--> statement-breakpoint
CREATE UNIQUE INDEX "break_periods_open_unique" ON "break_periods" USING btree ("session_id") WHERE "break_periods"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "break_periods_session_index" ON "break_periods" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "duty_sessions_open_driver_unique" ON "duty_sessions" USING btree ("driver_id") WHERE "duty_sessions"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "duty_sessions_open_vehicle_unique" ON "duty_sessions" USING btree ("vehicle_id") WHERE "duty_sessions"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "duty_sessions_driver_index" ON "duty_sessions" USING btree ("driver_id","started_at");--> statement-breakpoint
CREATE INDEX "expenses_driver_index" ON "expenses" USING btree ("driver_id","bill_date","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_submitted_index" ON "expenses" USING btree ("driver_id") WHERE "expenses"."status" = 'submitted';--> statement-breakpoint
CREATE INDEX "expenses_unread_index" ON "expenses" USING btree ("driver_id") WHERE "expenses"."is_unread";--> statement-breakpoint
CREATE INDEX "enrolment_photos_driver_index" ON "enrolment_photos" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "face_checks_driver_index" ON "face_checks" USING btree ("driver_id","created_at");--> statement-breakpoint
CREATE INDEX "face_checks_pending_index" ON "face_checks" USING btree ("created_at") WHERE "face_checks"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "trip_code_attempts_trip_index" ON "trip_code_attempts" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trip_code_attempts_session_index" ON "trip_code_attempts" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "trips_in_progress_unique" ON "trips" USING btree ("driver_id") WHERE "trips"."status" = 'in_progress';--> statement-breakpoint
CREATE INDEX "trips_driver_schedule_index" ON "trips" USING btree ("driver_id","scheduled_at","id");--> statement-breakpoint
CREATE INDEX "trips_driver_completed_index" ON "trips" USING btree ("driver_id","finished_at","id") WHERE "trips"."status" = 'completed';--> statement-breakpoint
CREATE INDEX "trips_schedule_index" ON "trips" USING btree ("scheduled_at","id");--> statement-breakpoint
CREATE INDEX "voice_clips_sent_index" ON "voice_clips" USING btree ("sent_at","id");--> statement-breakpoint
CREATE INDEX "voice_clips_audio_index" ON "voice_clips" USING btree ("audio_url");