import { gzipSync } from 'node:zlib';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  return { executablePath, args: ['--disable-quic', '--use-fake-device-for-media-stream'] };
}

/** Playwright storage state in which `user` is signed in to the web app at `origin`. */
export async function createStorageState(origin, user) {
  const profile = { state: { user: await user.get('/me') }, version: 0 };
  const localStorage = [
    { name: 'frutear.token', value: user.token },
    { name: 'frutear.profile', value: JSON.stringify(profile) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** The total gzipped size of the scripts that `page` has loaded so far. */
export async function measureGzippedScriptBytes(page) {
  const resourceUrls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  let totalBytes = 0;
  for (const url of resourceUrls.filter((resourceUrl) => resourceUrl.endsWith('.js'))) {
    const response = await fetch(url);
    totalBytes += gzipSync(await response.arrayBuffer()).length;
  }
  return totalBytes;
}
