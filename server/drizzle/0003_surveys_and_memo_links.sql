CREATE TABLE "memo_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"report_id" uuid NOT NULL,
	"token" text NOT NULL,
	"language" text NOT NULL,
	"notes" boolean NOT NULL,
	"photos" boolean NOT NULL,
	"shared" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "memo_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "site_reports" ADD COLUMN "survey" jsonb;--> statement-breakpoint
ALTER TABLE "site_reports" ADD COLUMN "previous_id" uuid;--> statement-breakpoint
ALTER TABLE "memo_links" ADD CONSTRAINT "memo_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memo_links" ADD CONSTRAINT "memo_links_report_id_site_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."site_reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memo_links_report_id_created_at_id_index" ON "memo_links" USING btree ("report_id","created_at","id");--> statement-breakpoint
CREATE INDEX "memo_links_user_id_index" ON "memo_links" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "site_reports" ADD CONSTRAINT "site_reports_previous_id_site_reports_id_fk" FOREIGN KEY ("previous_id") REFERENCES "public"."site_reports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "site_reports_previous_id_index" ON "site_reports" USING btree ("previous_id");