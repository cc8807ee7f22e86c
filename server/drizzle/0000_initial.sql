CREATE TABLE "discarded_files" (
	"path" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "abuse_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"teacher" text DEFAULT '' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"stage" text NOT NULL,
	"locked" boolean DEFAULT false NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lesson_progress" (
	"user_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"position_sec" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "lesson_progress_user_id_lesson_id_pk" PRIMARY KEY("user_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"ordinal" integer NOT NULL,
	"title" text NOT NULL,
	"video_id" uuid NOT NULL,
	"seconds" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"public_key" "bytea" NOT NULL,
	"counter" bigint NOT NULL,
	"last_used_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"contact_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"guesses" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"email" text,
	"display_name" text NOT NULL,
	"roles" text[] DEFAULT '{"investor"}' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(display_name || chr(10) || coalesce(email, '') || chr(10) || coalesce(phone, ''))) STORED,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "client_results" (
	"search_id" uuid NOT NULL,
	"ordinal" smallint NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" integer NOT NULL,
	"name" text NOT NULL,
	"industry" text,
	"size_band" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"city_code" text NOT NULL,
	"distance_km" double precision,
	CONSTRAINT "client_results_search_id_ordinal_pk" PRIMARY KEY("search_id","ordinal")
);
--> statement-breakpoint
CREATE TABLE "client_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"city_code" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"radius_km" smallint,
	"found_count" integer NOT NULL,
	"kept_count" integer NOT NULL,
	"credit_spent" boolean NOT NULL,
	"sample" boolean NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subject_type" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject_title" text,
	"enquirer_id" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"text" text,
	"image_id" uuid,
	"sent_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "messages_conversation_id_seq_pk" PRIMARY KEY("conversation_id","seq")
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"listed" boolean NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"unread" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "participants_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "credit_balances" (
	"user_id" uuid NOT NULL,
	"credits" integer NOT NULL,
	CONSTRAINT "credit_balances_user_id_pk" PRIMARY KEY("user_id"),
	CONSTRAINT "credits_not_negative" CHECK ("credit_balances"."credits" >= 0)
);
--> statement-breakpoint
CREATE TABLE "credit_ledger" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"change" integer NOT NULL,
	"reason" text NOT NULL,
	"cause" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "credit_ledger_cause_unique" UNIQUE("cause")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request" text NOT NULL,
	"result_id" uuid NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"scope" text DEFAULT '' NOT NULL,
	"expires_at" timestamp(3) with time zone,
	CONSTRAINT "passes_user_id_kind_scope_pk" PRIMARY KEY("user_id","kind","scope")
);
--> statement-breakpoint
CREATE TABLE "product_offers" (
	"id" text PRIMARY KEY NOT NULL,
	"price_cents" bigint NOT NULL,
	"on_sale" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"quantity" integer NOT NULL,
	"scope" text,
	"reference" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "purchases_paymentHash_unique" UNIQUE("payment_hash")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"city" text NOT NULL,
	"venue" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"capacity" integer NOT NULL,
	"registered_count" integer DEFAULT 0 NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	CONSTRAINT "seats_within_capacity" CHECK ("events"."registered_count" between 0 and "events"."capacity")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "registrations_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favourites_user_id_target_type_target_id_pk" PRIMARY KEY("user_id","target_type","target_id")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"client_id" text,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"title" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"city" text,
	"district" text,
	"lat" double precision,
	"lng" double precision,
	"rooms" integer,
	"area_sqm" double precision,
	"price_cents" bigint,
	"monthly_rent_cents" bigint,
	"lease_remaining_months" integer,
	"description" text DEFAULT '' NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"reject_reason" text,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mall_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"supplier_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"price_from_cents" bigint,
	"description" text NOT NULL,
	"status" text NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"reject_reason" text,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"published_at" timestamp(3) with time zone DEFAULT date_trunc('second', now()) NOT NULL,
	"sample" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ops_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"hotel_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"rooms" integer NOT NULL,
	"tier" text NOT NULL,
	"month" text NOT NULL,
	"revenue_cents" bigint NOT NULL,
	"nights_sold" integer,
	"cost_lines" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"supplier_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"item_id" uuid NOT NULL,
	"item_title" text NOT NULL,
	"note" text NOT NULL,
	"quantity" integer,
	"status" text DEFAULT 'sent' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "roi_scenarios" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"inputs" jsonb NOT NULL,
	"result" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "site_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text,
	"saved" boolean DEFAULT true NOT NULL,
	"plan" jsonb,
	"head" jsonb NOT NULL,
	"format" smallint NOT NULL,
	"body" "bytea" NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "public_uploads" (
	"upload_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "public_uploads_upload_id_item_id_pk" PRIMARY KEY("upload_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"content_hash" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(action)) STORED,
	"detail" jsonb,
	"named_ids" uuid[] NOT NULL,
	"finished" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"subject" text NOT NULL,
	"limit_name" text NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "usage_counters_subject_limit_name_pk" PRIMARY KEY("subject","limit_name")
);
--> statement-breakpoint
CREATE TABLE "block_costs" (
	"block_id" integer NOT NULL,
	"month" smallint NOT NULL,
	"category" text NOT NULL,
	"cost" bigint NOT NULL,
	"revenue" bigint NOT NULL,
	CONSTRAINT "block_costs_block_id_month_category_pk" PRIMARY KEY("block_id","month","category")
);
--> statement-breakpoint
CREATE TABLE "block_guests" (
	"block_id" integer NOT NULL,
	"year" smallint NOT NULL,
	"dim" text NOT NULL,
	"value" text NOT NULL,
	"nights" integer NOT NULL,
	CONSTRAINT "block_guests_block_id_year_dim_value_pk" PRIMARY KEY("block_id","year","dim","value")
);
--> statement-breakpoint
CREATE TABLE "block_members" (
	"hotel_id" integer PRIMARY KEY NOT NULL,
	"block_id" integer NOT NULL,
	"seat" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "block_months" (
	"block_id" integer NOT NULL,
	"month" smallint NOT NULL,
	"reporters" smallint NOT NULL,
	"available" integer NOT NULL,
	"sold" integer NOT NULL,
	"hourly_sold" integer,
	"room_revenue" bigint NOT NULL,
	CONSTRAINT "block_months_block_id_month_pk" PRIMARY KEY("block_id","month")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "blocks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"city_code" text NOT NULL,
	"district_code" text,
	"tier" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "boundaries" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"polygons" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "brands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"tier" text NOT NULL,
	"segment" text NOT NULL,
	"rank" integer NOT NULL,
	"store_count" integer,
	"franchise_fee_cents" bigint,
	"fee_per_room_cents" bigint,
	"min_rooms" integer,
	"profile" text,
	"policy_text" text,
	CONSTRAINT "brands_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "city_markets" (
	"city_code" text PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"open_hotels" integer NOT NULL,
	"sources" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "companies_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"city_code" text NOT NULL,
	"district_code" text,
	"industry" text,
	"staff" integer
);
--> statement-breakpoint
CREATE TABLE "costs" (
	"hotel_id" integer NOT NULL,
	"month" smallint NOT NULL,
	"revenue" bigint NOT NULL,
	"rent" bigint,
	"staff" bigint,
	"energy" bigint,
	"supplies" bigint,
	"marketing" bigint,
	"franchise" bigint,
	"other" bigint,
	CONSTRAINT "costs_hotel_id_month_pk" PRIMARY KEY("hotel_id","month")
);
--> statement-breakpoint
CREATE TABLE "guests" (
	"hotel_id" integer NOT NULL,
	"year" smallint NOT NULL,
	"dim" text NOT NULL,
	"value" text NOT NULL,
	"spelling" text DEFAULT '' NOT NULL,
	"is_part" boolean DEFAULT false NOT NULL,
	"nights" integer NOT NULL,
	CONSTRAINT "guests_pk" PRIMARY KEY("hotel_id","year","dim","value","spelling")
);
--> statement-breakpoint
CREATE TABLE "hotel_months" (
	"hotel_id" integer NOT NULL,
	"month" smallint NOT NULL,
	"list_price" integer,
	"weekend_price" integer,
	"holiday_price" integer,
	"new_reviews" integer,
	"sold" integer,
	"available" integer,
	"hourly_sold" integer,
	"room_revenue" bigint,
	CONSTRAINT "hotel_months_hotel_id_month_pk" PRIMARY KEY("hotel_id","month")
);
--> statement-breakpoint
CREATE TABLE "hotels" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "hotels_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source_id" text,
	"source" text,
	"name" text NOT NULL,
	"address" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"city_code" text NOT NULL,
	"district_code" text,
	"list_price" integer,
	"rooms" integer,
	"tier" text,
	"tier_origin" text,
	"brand" text,
	"brand_estimated" boolean DEFAULT false NOT NULL,
	"brand_group" text,
	"kind" text,
	"status" text,
	"opened" smallint,
	"renovated" smallint,
	"closed" smallint,
	"rating" double precision
);
--> statement-breakpoint
CREATE TABLE "market_state" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"version" bigint NOT NULL,
	"boundaries_version" bigint DEFAULT 0 NOT NULL,
	"sample" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "places_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"city_code" text NOT NULL,
	"district_code" text,
	"size" double precision,
	"planned" boolean,
	"approximate" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "population" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "population_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"year" smallint NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"city_code" text NOT NULL,
	"district_code" text,
	"residents" integer,
	"workers" integer,
	"visitors" integer,
	"weekend_visitors" integer,
	"age0_to14" integer,
	"age15_to24" integer,
	"age25_to34" integer,
	"age35_to44" integer,
	"age45_to59" integer,
	"age60_plus" integer,
	"income_low" integer,
	"income_middle" integer,
	"income_high" integer
);
--> statement-breakpoint
CREATE TABLE "sample_content" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hotel_ids" (
	"hotel_id" integer NOT NULL,
	"source" text NOT NULL,
	"source_id" text NOT NULL,
	CONSTRAINT "hotel_ids_hotel_id_source_source_id_pk" PRIMARY KEY("hotel_id","source","source_id")
);
--> statement-breakpoint
CREATE TABLE "hotel_sightings" (
	"hotel_id" integer PRIMARY KEY NOT NULL,
	"month" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_journal" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "import_journal_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"import_id" integer NOT NULL,
	"table_name" text NOT NULL,
	"action" text NOT NULL,
	"rows" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"table_name" text NOT NULL,
	"source" text NOT NULL,
	"as_of" smallint NOT NULL,
	"ran_by" text NOT NULL,
	"files" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"cities_by_source" jsonb NOT NULL,
	"city_codes" jsonb NOT NULL,
	"added" integer DEFAULT 0 NOT NULL,
	"changed" integer DEFAULT 0 NOT NULL,
	"undoable" boolean NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"undone_at" timestamp(3) with time zone
);
--> statement-breakpoint
ALTER TABLE "abuse_reports" ADD CONSTRAINT "abuse_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operators" ADD CONSTRAINT "operators_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_results" ADD CONSTRAINT "client_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_searches" ADD CONSTRAINT "client_searches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_enquirer_id_users_id_fk" FOREIGN KEY ("enquirer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_balances" ADD CONSTRAINT "credit_balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mall_items" ADD CONSTRAINT "mall_items_supplier_id_users_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ops_entries" ADD CONSTRAINT "ops_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_supplier_id_users_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roi_scenarios" ADD CONSTRAINT "roi_scenarios_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_reports" ADD CONSTRAINT "site_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "public_uploads" ADD CONSTRAINT "public_uploads_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "abuse_reports_user_id_target_id_index" ON "abuse_reports" USING btree ("user_id","target_id");--> statement-breakpoint
CREATE INDEX "abuse_reports_status_created_at_id_index" ON "abuse_reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "courses_created_at_id_index" ON "courses" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "courses_stage_created_at_id_index" ON "courses" USING btree ("stage","created_at","id");--> statement-breakpoint
CREATE INDEX "lesson_progress_lesson_id_index" ON "lesson_progress" USING btree ("lesson_id");--> statement-breakpoint
CREATE INDEX "lessons_course_id_ordinal_index" ON "lessons" USING btree ("course_id","ordinal");--> statement-breakpoint
CREATE INDEX "lessons_video_id_index" ON "lessons" USING btree ("video_id");--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_created_at_id_search_text_index" ON "users" USING btree ("created_at","id","search_text");--> statement-breakpoint
CREATE INDEX "client_results_user_id_company_id_index" ON "client_results" USING btree ("user_id","company_id");--> statement-breakpoint
CREATE INDEX "client_searches_user_id_created_at_id_index" ON "client_searches" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_enquirer_id_subject_type_subject_id_index" ON "conversations" USING btree ("enquirer_id","subject_type","subject_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sender_id_conversation_id_client_id_index" ON "messages" USING btree ("sender_id","conversation_id","client_id");--> statement-breakpoint
CREATE INDEX "participants_user_id_last_message_at_conversation_id_index" ON "participants" USING btree ("user_id","last_message_at","conversation_id");--> statement-breakpoint
CREATE INDEX "credit_ledger_user_id_id_index" ON "credit_ledger" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_created_at_index" ON "purchases" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "events_starts_at_id_index" ON "events" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_id_index" ON "notices" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_event_id_index" ON "notices" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "registrations_event_id_created_at_user_id_index" ON "registrations" USING btree ("event_id","created_at","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "listings_owner_id_client_id_index" ON "listings" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "listings_review_queue" ON "listings" USING btree ("status","updated_at","id") WHERE status <> 'live';--> statement-breakpoint
CREATE INDEX "listings_live_newest" ON "listings" USING btree ("updated_at","id","city","type","price_cents","monthly_rent_cents","rooms","area_sqm","search_text") WHERE "listings"."status" = 'live';--> statement-breakpoint
CREATE INDEX "listings_live_city" ON "listings" USING btree ("city","updated_at","id","lat","lng","type","price_cents","monthly_rent_cents","rooms","area_sqm","search_text") WHERE "listings"."status" = 'live';--> statement-breakpoint
CREATE INDEX "listings_live_position" ON "listings" USING btree ("lat","lng","type","price_cents","monthly_rent_cents","rooms","area_sqm") WHERE "listings"."status" = 'live';--> statement-breakpoint
CREATE INDEX "listings_live_position_text" ON "listings" USING btree ("lat","lng","type","price_cents","monthly_rent_cents","rooms","area_sqm","search_text") WHERE "listings"."status" = 'live';--> statement-breakpoint
CREATE INDEX "mall_items_status_updated_at_id_index" ON "mall_items" USING btree ("status","updated_at","id");--> statement-breakpoint
CREATE INDEX "mall_items_status_kind_updated_at_id_index" ON "mall_items" USING btree ("status","kind","updated_at","id");--> statement-breakpoint
CREATE INDEX "mall_items_status_category_updated_at_id_index" ON "mall_items" USING btree ("status","category","updated_at","id");--> statement-breakpoint
CREATE INDEX "mall_items_supplier_id_updated_at_id_index" ON "mall_items" USING btree ("supplier_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "articles_published_at_id_index" ON "articles" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "ops_entries_user_id_month_id_index" ON "ops_entries" USING btree ("user_id","month","id");--> statement-breakpoint
CREATE UNIQUE INDEX "quotes_conversation_id_client_id_index" ON "quotes" USING btree ("conversation_id","client_id");--> statement-breakpoint
CREATE INDEX "quotes_user_id_created_at_id_index" ON "quotes" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_supplier_id_created_at_id_index" ON "quotes" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "roi_scenarios_user_id_created_at_id_index" ON "roi_scenarios" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "site_reports_user_id_created_at_id_index" ON "site_reports" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "public_uploads_item_id_index" ON "public_uploads" USING btree ("item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "uploads_user_id_content_hash_index" ON "uploads" USING btree ("user_id","content_hash");--> statement-breakpoint
CREATE INDEX "audit_log_id_operator_id_search_text_index" ON "audit_log" USING btree ("id","operator_id","search_text");--> statement-breakpoint
CREATE INDEX "audit_log_operator_id_index" ON "audit_log" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "audit_log_named_ids_index" ON "audit_log" USING gin ("named_ids");--> statement-breakpoint
CREATE INDEX "block_members_block_id_index" ON "block_members" USING btree ("block_id");--> statement-breakpoint
CREATE INDEX "blocks_city_code_index" ON "blocks" USING btree ("city_code");--> statement-breakpoint
CREATE INDEX "companies_city_code_staff_index" ON "companies" USING btree ("city_code","staff");--> statement-breakpoint
CREATE INDEX "companies_lat_lng_staff_id_index" ON "companies" USING btree ("lat","lng","staff","id");--> statement-breakpoint
CREATE INDEX "companies_name_key" ON "companies" USING btree ((btrim(normalize("name", nfkc)) collate "C"));--> statement-breakpoint
CREATE INDEX "hotels_city_code_index" ON "hotels" USING btree ("city_code");--> statement-breakpoint
CREATE INDEX "hotels_name_key" ON "hotels" USING btree ((btrim(normalize("name", nfkc)) collate "C"));--> statement-breakpoint
CREATE INDEX "places_city_code_index" ON "places" USING btree ("city_code");--> statement-breakpoint
CREATE INDEX "places_name_key" ON "places" USING btree ((btrim(normalize("name", nfkc)) collate "C"));--> statement-breakpoint
CREATE INDEX "population_city_code_index" ON "population" USING btree ("city_code");--> statement-breakpoint
CREATE INDEX "hotel_ids_source_id_index" ON "hotel_ids" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "import_journal_import_id_index" ON "import_journal" USING btree ("import_id");