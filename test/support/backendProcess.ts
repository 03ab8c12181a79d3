// Runs the backend for the Jest suite, whose module system cannot load the server.
import { once } from 'node:events';
import express from 'express';
import { startBackend } from './backend';

const backend = await startBackend();

const controlServer = express()
  .get('/codes/:email', (req, res) => res.json(backend.smtp.codeFor(req.params.email)))
  .post('/users', async (_req, res) => {
    const user = await backend.createUser();
    res.json({ token: user.token, user: await user.get('/me') });
  })
  .post('/live-walks', async (_req, res) => {
    const organiser = await backend.createUser();
    res.json({ walk: await backend.createLiveWalk(organiser), organiserToken: organiser.token });
  })
  .listen(0, '127.0.0.1');
await once(controlServer, 'listening');

process.send({
  apiUrl: backend.url,
  controlUrl: `http://127.0.0.1:${controlServer.address().port}`,
});
await once(process, 'disconnect');
await backend.dispose();
process.exit();
