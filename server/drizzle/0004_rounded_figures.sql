-- Released sums become rounded ratios. Reports that were sold stay as they are.
CREATE TABLE "reported_periods" (
	"city_code" text NOT NULL,
	"table_name" text NOT NULL,
	"period" smallint NOT NULL,
	"hotels" integer NOT NULL,
	"held" boolean NOT NULL,
	CONSTRAINT "reported_periods_city_code_table_name_period_pk" PRIMARY KEY("city_code","table_name","period")
);
--> statement-breakpoint
INSERT INTO "reported_periods"
SELECT city_code, table_name, period, count(*), false FROM hotels JOIN (
	SELECT 'hotel_months', hotel_id, month FROM hotel_months WHERE sold > 0 AND room_revenue IS NOT NULL
	UNION ALL SELECT DISTINCT 'guests', hotel_id, year FROM guests WHERE nights > 0
	UNION ALL SELECT 'costs', hotel_id, month FROM costs WHERE revenue > 0
) reports (table_name, id, period) USING (id)
GROUP BY 1, 2, 3;
--> statement-breakpoint
ALTER TABLE "guests" RENAME COLUMN "dim" TO "dimension";--> statement-breakpoint
ALTER TABLE "block_guests" RENAME COLUMN "dim" TO "dimension";--> statement-breakpoint
ALTER TABLE "block_guests" RENAME CONSTRAINT "block_guests_block_id_year_dim_value_pk" TO "block_guests_block_id_year_dimension_value_pk";--> statement-breakpoint
ALTER TABLE "block_members" RENAME COLUMN "seat" TO "member_index";--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "rooms" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "blocks" SET rooms = (
	SELECT coalesce(sum(coalesce(hotel.rooms, (
		SELECT greatest(10, round(max(available) / 31, -1)) FROM hotel_months
		WHERE hotel_id = hotel.id HAVING max(available) > 0
	), 100)), 0)
	FROM block_members JOIN hotels hotel ON hotel.id = hotel_id WHERE block_id = blocks.id
);
--> statement-breakpoint
ALTER TABLE "block_months" ADD COLUMN "occupancy" integer, ADD COLUMN "adr" integer,
	ADD COLUMN "hourly_ratio" integer, ADD COLUMN "achieved_share" integer, ADD COLUMN "withdrawn_by" text;
--> statement-breakpoint
UPDATE "block_months" SET
	occupancy = 5 * round(200.0 * sold / available),
	adr = 100 * round(room_revenue / 100.0 / sold),
	hourly_ratio = 5 * round(200.0 * hourly_sold / sold);
--> statement-breakpoint
-- A month whose rows were corrected after its release is known to be wrong.
UPDATE "block_months" stored SET (achieved_share, withdrawn_by) = (
	SELECT
		CASE WHEN count(price) >= 0.7 * count(*) FILTER (WHERE was_open) THEN 5 * round(
			200.0 * stored.adr * sum(size) FILTER (WHERE price IS NOT NULL) / nullif(sum(price::bigint * size), 0)
		) END,
		CASE WHEN sum(report.sold) FILTER (WHERE counted) IS DISTINCT FROM stored.sold
			OR sum(report.room_revenue) FILTER (WHERE counted) IS DISTINCT FROM stored.room_revenue
			THEN 'correction' END
	FROM block_members member JOIN hotels hotel ON hotel.id = member.hotel_id
	LEFT JOIN hotel_months report ON (report.hotel_id, report.month) = (hotel.id, stored.month),
	LATERAL (VALUES (
		(stored.reporters >> member_index) & 1 = 1,
		coalesce(hotel.rooms, 100),
		coalesce(opened <= stored.month, true) AND coalesce(closed >= stored.month, true)
	)) standing (counted, size, was_open),
	LATERAL (VALUES (
		CASE WHEN was_open THEN nullif(coalesce(report.list_price, hotel.list_price), 0) END
	)) listed (price)
	WHERE member.block_id = stored.block_id
);
--> statement-breakpoint
ALTER TABLE "block_months" ALTER COLUMN "occupancy" SET NOT NULL, ALTER COLUMN "adr" SET NOT NULL,
	DROP COLUMN "available", DROP COLUMN "sold", DROP COLUMN "hourly_sold", DROP COLUMN "room_revenue";
--> statement-breakpoint
ALTER TABLE "block_guests" ADD COLUMN "share" integer, ADD COLUMN "reporters" smallint, ADD COLUMN "withdrawn_by" text;
--> statement-breakpoint
-- By largest remainder, so that shares add up to the whole. Under 500 nights, a share is too exact.
UPDATE "block_guests" stored SET share = rounded.share, reporters = (
	SELECT coalesce(bit_or(1 << member_index), 0) FROM block_members JOIN guests USING (hotel_id)
	WHERE (block_id, year, dimension) = (stored.block_id, stored.year, stored.dimension) AND nights > 0
) FROM (
	SELECT block_id, year, dimension, value, 5 * (floor(steps) + (
		row_number() OVER (whole ORDER BY floor(steps) - steps, value COLLATE "C")
			<= 200 - sum(floor(steps)) OVER whole)::int) AS share
	FROM (
		SELECT *, sum(nights) OVER (PARTITION BY block_id, year, dimension) AS all_nights FROM block_guests
	) totals, LATERAL (VALUES (200 * nights::float8 / all_nights)) exact (steps)
	WHERE all_nights >= 500
	WINDOW whole AS (PARTITION BY block_id, year, dimension)
) rounded
WHERE (stored.block_id, stored.year, stored.dimension, stored.value)
	= (rounded.block_id, rounded.year, rounded.dimension, rounded.value);
--> statement-breakpoint
DELETE FROM "block_guests" WHERE coalesce(share, 0) = 0;--> statement-breakpoint
ALTER TABLE "block_guests" ALTER COLUMN "share" SET NOT NULL, ALTER COLUMN "reporters" SET NOT NULL, DROP COLUMN "nights";
--> statement-breakpoint
ALTER TABLE "block_costs" ADD COLUMN "share" integer, ADD COLUMN "reporters" smallint, ADD COLUMN "withdrawn_by" text;
--> statement-breakpoint
UPDATE "block_costs" stored SET share = 5 * round(least(200.0 * cost / revenue, 200000)), reporters = (
	SELECT coalesce(bit_or(1 << member_index), 0) FROM block_members JOIN costs report USING (hotel_id)
	WHERE (block_id, month) = (stored.block_id, stored.month)
		AND report.revenue > 0 AND to_jsonb(report) ->> stored.category IS NOT NULL
);
--> statement-breakpoint
ALTER TABLE "block_costs" ALTER COLUMN "share" SET NOT NULL, ALTER COLUMN "reporters" SET NOT NULL,
	DROP COLUMN "cost", DROP COLUMN "revenue";
--> statement-breakpoint
-- An undo now works released figures out again, and no longer restores them.
DELETE FROM "import_journal"
WHERE table_name IN ('block_members', 'block_months', 'block_guests', 'block_costs')
	OR (table_name, action) = ('blocks', 'added');
--> statement-breakpoint
UPDATE "import_journal" SET rows = replace(rows, '"dim":', '"dimension":') WHERE table_name = 'guests';
--> statement-breakpoint
UPDATE "import_journal" SET rows = replace(rows, '"lat":', '"rooms":0,"lat":') WHERE table_name = 'blocks';
--> statement-breakpoint
-- Confidential files that were credited by their names, which are often their hotels'.
WITH named AS (
	SELECT id, table_name, credit.key AS source
	FROM imports, jsonb_each(cities_by_source) credit, jsonb_to_recordset(files) file (name text, fingerprint text)
	WHERE credit.key = regexp_replace(file.name, '\.[^.]*$', '')
		AND (table_name IN ('guests', 'costs')
			OR table_name = 'hotel_months' AND fingerprint ~ '/(sold|roomRevenue|available|hourlySold)\d')
), recredited AS (
	UPDATE imports SET cities_by_source = jsonb_build_object('合作酒店 Partner hotels', city_codes)
	WHERE id IN (SELECT id FROM named)
)
UPDATE "city_markets" SET sources = (
	SELECT coalesce(jsonb_agg(to_jsonb(latest) ORDER BY "table", source), '[]') FROM (
		SELECT "table", CASE WHEN ("table", source) IN (SELECT table_name, source FROM named)
			THEN '合作酒店 Partner hotels' ELSE source END AS source, max("asOf") AS "asOf"
		FROM jsonb_to_recordset(sources) listed ("table" text, source text, "asOf" text)
		GROUP BY 1, 2
	) latest
);
