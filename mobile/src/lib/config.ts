import { Platform } from 'react-native';

function resolveApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');
  // The API server also serves the web export.
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('EXPO_PUBLIC_API_URL must be set when building for iOS or Android.');
}

export const API_URL = resolveApiUrl();
export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;
export const MAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
