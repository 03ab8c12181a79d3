import { io } from 'socket.io-client';
import { eventually } from './waiting';

/** Calls the API as an outside client would. A reply's `outcome` is its error code, or else its status. */
export function apiClient(baseUrl, token?, extraHeaders = {}) {
  const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...extraHeaders };

  async function send(method, path, payload?) {
    const isForm = payload instanceof FormData;
    const reply = await fetch(new URL(path, baseUrl), {
      method,
      redirect: 'manual',
      headers: {
        ...(payload !== undefined && !isForm && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isForm || typeof payload === 'string' ? payload : JSON.stringify(payload),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const body = reply.headers.get('content-type')?.includes('json')
      ? JSON.parse(String(bytes))
      : bytes;
    return {
      status: reply.status,
      headers: reply.headers,
      body,
      outcome: body.error?.code ?? reply.status,
    };
  }

  /** These return the body, and throw on a refusal. */
  const succeeding = (method) => async (path, payload?) => {
    const { status, body } = await send(method, path, payload);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  };

  async function connect() {
    const socket = io(baseUrl, {
      transports: ['websocket'],
      extraHeaders: headers,
      reconnection: false,
      forceNew: true,
    });
    const log = [];
    socket.onAny((name, payload) => log.push({ name, payload }));
    await new Promise((resolve, reject) =>
      socket.on('connect', resolve).on('connect_error', reject),
    );
    const heard = (event) =>
      log.filter(({ name }) => name === event).map(({ payload = {} }) => payload);
    return Object.assign(socket, {
      heard,
      hears: (event, matches = () => true) => eventually(() => heard(event).find(matches)),
    });
  }

  return {
    send,
    connect,
    outcome: async (method, path, payload?) => (await send(method, path, payload)).outcome,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    /** The same caller, at another server process. */
    at: (otherUrl) => apiClient(otherUrl, token, extraHeaders),
    withHeaders: (more) => apiClient(baseUrl, token, more),
  };
}
