CREATE TABLE "company_statuses" (
	"name" text PRIMARY KEY NOT NULL,
	"month" smallint NOT NULL,
	"dissolved" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "word_meanings" (
	"list" text NOT NULL,
	"word" text NOT NULL,
	"meaning" text NOT NULL,
	CONSTRAINT "word_meanings_list_word_pk" PRIMARY KEY("list","word")
);
--> statement-breakpoint
ALTER TABLE "brands" ADD COLUMN "edited_at" timestamp(3) with time zone;--> statement-breakpoint
UPDATE "brands" SET "edited_at" = (
	SELECT max("created_at") FROM "audit_log"
	WHERE "action" ~* '^post .*/admin/brands$' AND strpos("detail"::text, '"name": ' || to_jsonb("brands"."name")::text) > 0
		OR "action" ~* ('^put .*/admin/brands/' || "brands"."id") AND NOT EXISTS (SELECT FROM "market_state" WHERE "sample")
);
