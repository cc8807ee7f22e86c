CREATE TABLE "price_results" (
	"name" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"value" "bytea" NOT NULL
);
