const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function startBackend() {
  const backendProcess = fork(require.resolve('../../../test/support/backendProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const [urls] = await Promise.race([
    once(backendProcess, 'message'),
    once(backendProcess, 'exit'),
  ]);
  if (backendProcess.exitCode !== null)
    throw new Error(`The test backend exited with code ${backendProcess.exitCode}.`);
  process.env.EXPO_PUBLIC_API_URL = urls.apiUrl;
  process.env.TEST_CONTROL_URL = urls.controlUrl;
  globalThis.backendProcess = backendProcess;
};
