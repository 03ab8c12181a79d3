import { type Point, SAO_PAULO } from '@frutear/core/geo';
import { create } from 'zustand';
import { deviceLocation } from '../../mobile/src/lib/location/deviceLocation';
import type { LocationFix, LocationService } from '../../mobile/src/lib/location/locationService';

export const useGpsSimulation = create<{ isSimulated: boolean; point: Point }>(() => ({
  isSimulated: true,
  point: SAO_PAULO,
}));

function createSimulatedFix(): LocationFix {
  return { ...useGpsSimulation.getState().point, accuracyM: 5, timestampMs: Date.now() };
}

const simulatedLocation: LocationService = {
  requestPermission: async () => 'precise',
  readFix: async () => createSimulatedFix(),
  watchFixes: async (listener) =>
    useGpsSimulation.subscribe(({ isSimulated }) => isSimulated && listener(createSimulatedFix())),
};

const getActiveService = () =>
  useGpsSimulation.getState().isSimulated ? simulatedLocation : deviceLocation;

/** Delegates to the device's GPS or to the simulated point, as selected in the GPS panel. */
export const switchableLocation: LocationService = {
  requestPermission: () => getActiveService().requestPermission(),
  readFix: () => getActiveService().readFix(),
  watchFixes: (listener) => getActiveService().watchFixes(listener),
};
