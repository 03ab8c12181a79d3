import { boxHolds, offsetPoint, SAO_PAULO } from '@frutear/core/geo';
import fc from 'fast-check';
import { clusterTrees } from '../src/lib/map/clusterTrees';
import { convertToRegion, convertToViewport } from '../src/lib/map/nativeRegion';
import { layOutStreetLabels } from '../src/lib/map/streetLabels';
import { getQueryBox } from '../src/lib/map/viewport';

fc.configureGlobal({ seed: 26 });

const MAP_SIZE = { width: 390, height: 700 };
const zoomArbitrary = fc.integer({ min: 0, max: 19 });
const cameraArbitrary = fc.record({
  center: fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  }),
  zoom: zoomArbitrary,
});

const getViewport = (camera) => convertToViewport(convertToRegion(camera, MAP_SIZE), MAP_SIZE);

test('converting a camera to a region and back preserves its zoom', () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      expect(getViewport(camera).zoom).toBeCloseTo(camera.zoom);
    }),
  );
});

test("a viewport's query box is within the API's ranges and contains the center", () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const box = getQueryBox(getViewport(camera).bounds, 0.1);
      expect(Math.max(Math.abs(box.west), Math.abs(box.east))).toBeLessThanOrEqual(180);
      expect(Math.max(Math.abs(box.south), Math.abs(box.north))).toBeLessThanOrEqual(90);
      expect(boxHolds(box, camera.center)).toBe(true);
    }),
  );
});

test('clustering preserves the tree count', () => {
  const treeArbitrary = fc
    .tuple(fc.nat(500), fc.nat(500))
    .map(([eastM, northM]) => offsetPoint(SAO_PAULO, eastM, northM));
  fc.assert(
    fc.property(
      fc.array(treeArbitrary, { maxLength: 80, size: 'max' }),
      zoomArbitrary,
      (trees, zoom) => {
        const result = clusterTrees({ trees, clusters: [] }, zoom);
        const clusteredCount = result.clusters.reduce((sum, { count }) => sum + count, 0);
        expect(result.trees.length + clusteredCount).toBe(trees.length);
      },
    ),
  );
});

test('a street label that overlaps an earlier one is dropped', () => {
  const streets = [
    { name: 'Rua Direita', angle: 0, ...SAO_PAULO },
    { name: 'Rua Sobreposta', angle: 80, ...offsetPoint(SAO_PAULO, 10, 0) },
    { name: 'Rua Distante', angle: 0, ...offsetPoint(SAO_PAULO, 0, 200) },
  ];
  expect(layOutStreetLabels(streets, 17).map(({ name }) => name)).toEqual([
    'Rua Direita',
    'Rua Distante',
  ]);
});
