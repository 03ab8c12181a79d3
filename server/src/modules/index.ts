import type { Context } from '../services/context';
import { createSessions } from './auth/sessions';
import { createSignIn } from './auth/signIn';
import { createThreads } from './messages/threads';
import { createPhotos } from './photos/photos';
import { createPlaces } from './places/places';
import { createCircles } from './presence/circles';
import { createReporter } from './safety/reports';
import { createCatalogue } from './species/catalogue';
import { createRouter } from './streets/router';
import { createStreetStore } from './streets/streetStore';
import { createTiles } from './tiles/tiles';
import { createNearbyTrees } from './trees/nearby';
import { createTreeDetails } from './trees/treeDetails';
import { createTreeMap } from './trees/treeMap';
import { createTrees } from './trees/trees';
import { createPlanChecker } from './walks/planChecks';
import { createRoutePlanner } from './walks/routePlanner';
import { createWalkLists } from './walks/walkLists';
import { createWalkPlanning } from './walks/walkPlanning';
import { createWalkViews } from './walks/walkViews';

/** The modules that keep caches, workers or prepared statements. The others are plain functions. */
export function createModules(context: Context) {
  const catalogue = createCatalogue(context);
  const places = createPlaces(context);
  const photos = createPhotos(context);
  const streets = createStreetStore(context);
  const streetRouter = createRouter(context, streets);
  const treeDetails = createTreeDetails(context, places, photos);
  const nearbyTrees = createNearbyTrees(context, catalogue, places);
  const walkViews = createWalkViews(context, streetRouter);
  const threads = createThreads(context);

  return {
    ...{
      context,
      catalogue,
      places,
      photos,
      streets,
      streetRouter,
      treeDetails,
      nearbyTrees,
      walkViews,
      threads,
    },
    signIn: createSignIn(context),
    sessions: createSessions(context),
    tiles: createTiles(context, streets),
    trees: createTrees(context, treeDetails, catalogue, photos),
    treesInView: createTreeMap(context),
    walkLists: createWalkLists(context, walkViews),
    walkPlanning: createWalkPlanning(
      context,
      createPlanChecker(context, catalogue, nearbyTrees),
      streetRouter,
    ),
    routePlanner: createRoutePlanner(context, streetRouter, nearbyTrees),
    circles: createCircles(context),
    report: createReporter(context, treeDetails, walkViews, threads),
  };
}

export type Modules = ReturnType<typeof createModules>;
