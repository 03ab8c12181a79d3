/** Loads the root URL, because reloading the current one would reopen the screen that crashed. */
export function restartApp() {
  window.location.assign('/app');
}
