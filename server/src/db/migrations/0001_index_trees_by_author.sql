ALTER TABLE "tree_tallies" DROP CONSTRAINT "tree_tallies_cell_kind_pk";--> statement-breakpoint
ALTER TABLE "tree_tallies" ADD CONSTRAINT "tree_tallies_kind_cell_pk" PRIMARY KEY("kind","cell");--> statement-breakpoint
CREATE INDEX "trees_on_map_by_author" ON "trees" USING btree ("author_id","geohash","lat","lng","species_id") WHERE "trees"."status" = 'visible';