import { createContext, use } from 'react';
import type { LocationService } from '../lib/location/locationService';

/** The dependencies that an entry point injects into the app. */
export interface Services {
  location: LocationService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
