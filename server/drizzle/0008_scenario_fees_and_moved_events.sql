ALTER TABLE "notices" ADD COLUMN "kind" text DEFAULT 'cancelled' NOT NULL;--> statement-breakpoint
ALTER TABLE "roi_scenarios" ADD COLUMN "brand_fees" jsonb;