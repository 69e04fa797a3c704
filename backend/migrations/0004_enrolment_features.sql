CREATE TABLE "enrolment_features" (
	"media_file_id" uuid PRIMARY KEY NOT NULL,
	"features" real[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "enrolment_features" ADD CONSTRAINT "enrolment_features_media_file_id_enrolment_photos_media_file_id_fk" FOREIGN KEY ("media_file_id") REFERENCES "public"."enrolment_photos"("media_file_id") ON DELETE cascade ON UPDATE no action;