CREATE TYPE "public"."locale" AS ENUM('en', 'pt-BR');--> statement-breakpoint
CREATE TYPE "public"."content_status" AS ENUM('visible', 'hidden', 'removed', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('wrong', 'abuse', 'unsafe', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'upheld', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."suggestion_status" AS ENUM('pending', 'accepted', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."tree_setting" AS ENUM('sidewalk', 'square', 'private');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('text', 'wave', 'notice');--> statement-breakpoint
CREATE TABLE "area_visits" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"geohash" text COLLATE "C" NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "area_visits_coarse" CHECK (char_length("area_visits"."geohash") = 5)
);
--> statement-breakpoint
CREATE TABLE "login_codes" (
	"email_key" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"locale" "locale" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"resend_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "login_codes_attempts" CHECK ("login_codes"."attempts" between 0 and 5)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"nickname" text NOT NULL,
	"avatar" jsonb,
	"locale" "locale" NOT NULL,
	"show_in_count" boolean DEFAULT false NOT NULL,
	"walk_emails" boolean DEFAULT true NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email")),
	CONSTRAINT "users_nickname_length" CHECK (char_length("users"."nickname") between 2 and 24)
);
--> statement-breakpoint
CREATE TABLE "city_outlines" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "city_outlines_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"import_name" text NOT NULL,
	"name" text NOT NULL,
	"west" double precision NOT NULL,
	"south" double precision NOT NULL,
	"east" double precision NOT NULL,
	"north" double precision NOT NULL,
	"rings" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "street_chunks" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "street_chunks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"import_id" integer NOT NULL,
	"square" text NOT NULL,
	"features" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "street_imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "street_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "street_imports_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_someone_else" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"tree_id" uuid,
	"walk_id" uuid,
	"message_id" uuid,
	"target_id" uuid GENERATED ALWAYS AS (coalesce(tree_id, walk_id, message_id)) STORED NOT NULL,
	"reason" "report_reason" NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_one_target" CHECK (num_nonnulls("reports"."tree_id", "reports"."walk_id", "reports"."message_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "staff_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"operator" text NOT NULL,
	"action" text NOT NULL,
	"subject" text,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "name_suggestions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"species_id" text NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"region" text NOT NULL,
	"status" "suggestion_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "species" (
	"id" text PRIMARY KEY NOT NULL,
	"names" jsonb NOT NULL,
	"scientific_name" text NOT NULL,
	"letter" char(1) NOT NULL,
	"regional_names" jsonb NOT NULL,
	"season_months" integer[] NOT NULL,
	"caution" jsonb,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "species_months" CHECK ("species"."season_months" <@ '{1,2,3,4,5,6,7,8,9,10,11,12}')
);
--> statement-breakpoint
CREATE TABLE "confirmations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tree_id" uuid NOT NULL,
	"user_id" uuid,
	"lat" double precision,
	"lng" double precision,
	"distance_m" double precision,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "confirmations_place_goes_with_user" CHECK ("confirmations"."user_id" is not null or "confirmations"."lat" is null)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tree_tallies" (
	"kind" text NOT NULL,
	"cell" text COLLATE "C" NOT NULL,
	"count" integer NOT NULL,
	"lat_sum" double precision NOT NULL,
	"lng_sum" double precision NOT NULL,
	CONSTRAINT "tree_tallies_cell_kind_pk" PRIMARY KEY("cell","kind")
);
--> statement-breakpoint
CREATE TABLE "trees" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"species_id" text NOT NULL,
	"author_id" uuid,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"geohash" text COLLATE "C" NOT NULL,
	"cell" text COLLATE "C" GENERATED ALWAYS AS (left(geohash, 6)) STORED NOT NULL,
	"setting" "tree_setting" NOT NULL,
	"photo_id" uuid,
	"confirmations" integer DEFAULT 0 NOT NULL,
	"last_confirmed_at" timestamp (3) with time zone NOT NULL,
	"status" "content_status" DEFAULT 'visible' NOT NULL,
	"client_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trees_on_earth" CHECK ("trees"."lat" between -90 and 90 and "trees"."lng" between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"walk_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sharing" boolean DEFAULT false NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attendance_walk_id_user_id_pk" PRIMARY KEY("walk_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "departures" (
	"walk_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"removed" boolean NOT NULL,
	CONSTRAINT "departures_user_id_walk_id_pk" PRIMARY KEY("user_id","walk_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"walk_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"user_id" uuid,
	"kind" "message_kind" NOT NULL,
	"text" text,
	"wave_code" text,
	"notice" jsonb,
	"status" "content_status" DEFAULT 'visible' NOT NULL,
	"client_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_text_length" CHECK (char_length("messages"."text") between 1 and 280)
);
--> statement-breakpoint
CREATE TABLE "walk_routes" (
	"walk_id" uuid PRIMARY KEY NOT NULL,
	"tree_ids" uuid[] NOT NULL,
	"route" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "walk_stops" (
	"walk_id" uuid NOT NULL,
	"tree_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "walk_stops_walk_id_tree_id_pk" PRIMARY KEY("walk_id","tree_id"),
	CONSTRAINT "walk_stops_position" CHECK ("walk_stops"."position" between 0 and 14)
);
--> statement-breakpoint
CREATE TABLE "walks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"organiser_id" uuid,
	"title" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"meet_lat" double precision NOT NULL,
	"meet_lng" double precision NOT NULL,
	"meet_cell" text COLLATE "C" NOT NULL,
	"meet_note" text,
	"time_zone" text NOT NULL,
	"distance_m" integer NOT NULL,
	"capacity" integer NOT NULL,
	"status" "content_status" DEFAULT 'visible' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"reminded_for" timestamp (3) with time zone,
	"client_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "walks_title_length" CHECK (char_length("walks"."title") between 1 and 60),
	CONSTRAINT "walks_capacity" CHECK ("walks"."capacity" between 2 and 30),
	CONSTRAINT "walks_duration" CHECK ("walks"."ends_at" - "walks"."starts_at" between '0' and '4 hours'),
	CONSTRAINT "walks_on_earth" CHECK ("walks"."meet_lat" between -90 and 90 and "walks"."meet_lng" between -180 and 180)
);
--> statement-breakpoint
ALTER TABLE "area_visits" ADD CONSTRAINT "area_visits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "street_chunks" ADD CONSTRAINT "street_chunks_import_id_street_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."street_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_tree_id_trees_id_fk" FOREIGN KEY ("tree_id") REFERENCES "public"."trees"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_walk_id_walks_id_fk" FOREIGN KEY ("walk_id") REFERENCES "public"."walks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_suggestions" ADD CONSTRAINT "name_suggestions_species_id_species_id_fk" FOREIGN KEY ("species_id") REFERENCES "public"."species"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_suggestions" ADD CONSTRAINT "name_suggestions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmations" ADD CONSTRAINT "confirmations_tree_id_trees_id_fk" FOREIGN KEY ("tree_id") REFERENCES "public"."trees"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmations" ADD CONSTRAINT "confirmations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trees" ADD CONSTRAINT "trees_species_id_species_id_fk" FOREIGN KEY ("species_id") REFERENCES "public"."species"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trees" ADD CONSTRAINT "trees_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trees" ADD CONSTRAINT "trees_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_walk_id_walks_id_fk" FOREIGN KEY ("walk_id") REFERENCES "public"."walks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departures" ADD CONSTRAINT "departures_walk_id_walks_id_fk" FOREIGN KEY ("walk_id") REFERENCES "public"."walks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departures" ADD CONSTRAINT "departures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_walk_id_walks_id_fk" FOREIGN KEY ("walk_id") REFERENCES "public"."walks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walk_routes" ADD CONSTRAINT "walk_routes_walk_id_walks_id_fk" FOREIGN KEY ("walk_id") REFERENCES "public"."walks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walk_stops" ADD CONSTRAINT "walk_stops_walk_id_walks_id_fk" FOREIGN KEY ("walk_id") REFERENCES "public"."walks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walk_stops" ADD CONSTRAINT "walk_stops_tree_id_trees_id_fk" FOREIGN KEY ("tree_id") REFERENCES "public"."trees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walks" ADD CONSTRAINT "walks_organiser_id_users_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "area_visits_by_area" ON "area_visits" USING btree ("geohash","seen_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "street_chunks_by_square" ON "street_chunks" USING btree ("square");--> statement-breakpoint
CREATE INDEX "street_chunks_by_import" ON "street_chunks" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_standing" ON "reports" USING btree ("reporter_id","target_id") WHERE "reports"."status" <> 'dismissed';--> statement-breakpoint
CREATE INDEX "reports_by_target" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_by_message" ON "reports" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "name_suggestions_by_user" ON "name_suggestions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "confirmations_by_user" ON "confirmations" USING btree ("user_id","tree_id","created_at");--> statement-breakpoint
CREATE INDEX "photos_by_owner" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "trees_on_map" ON "trees" USING btree ("cell","lat","lng","last_confirmed_at","id","setting","species_id","author_id") WHERE "trees"."status" = 'visible';--> statement-breakpoint
CREATE INDEX "trees_by_author" ON "trees" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "trees_by_photo" ON "trees" USING btree ("photo_id") WHERE "trees"."photo_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "trees_by_client_id" ON "trees" USING btree ("author_id","client_id") WHERE "trees"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "attendance_by_user" ON "attendance" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("walk_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_by_client_id" ON "messages" USING btree ("user_id","walk_id","client_id");--> statement-breakpoint
CREATE INDEX "walks_by_place" ON "walks" USING btree ("meet_cell","starts_at");--> statement-breakpoint
CREATE INDEX "walks_by_start" ON "walks" USING btree ("starts_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "walks_by_organiser" ON "walks" USING btree ("organiser_id","client_id");