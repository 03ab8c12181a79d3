import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { http } from './api/http';
import { getFailureCode } from './errors';

const HEALTH_TIMEOUT_MS = 4000;
const HEALTH_RETRY_INTERVAL_MS = 3000;

let isCheckingHealth = false;

/** Sets the online state from `GET /health`, so a slow or failing server counts as offline. */
export async function checkServerHealth() {
  if (isCheckingHealth) return;
  isCheckingHealth = true;
  try {
    await http.get('/health', { timeout: HEALTH_TIMEOUT_MS });
    onlineManager.setOnline(true);
  } catch {
    onlineManager.setOnline(false);
  } finally {
    isCheckingHealth = false;
  }
}

/** Keeps `onlineManager` current. Returns the function that stops monitoring. */
export function monitorConnectivity(): () => void {
  // NetInfo's default reachability test sends requests to a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener(() => void checkServerHealth());

  const interceptorId = http.interceptors.response.use(null, (error: unknown) => {
    if (['offline', 'unavailable'].includes(getFailureCode(error))) void checkServerHealth();
    throw error;
  });

  const retryTimer = setInterval(() => {
    if (!onlineManager.isOnline()) void checkServerHealth();
  }, HEALTH_RETRY_INTERVAL_MS);

  return () => {
    unsubscribeNetInfo();
    http.interceptors.response.eject(interceptorId);
    clearInterval(retryTimer);
  };
}
