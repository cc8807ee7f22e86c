CREATE TABLE "complete_cities" (
	"city_code" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "brands" ADD COLUMN "franchise_share" double precision;