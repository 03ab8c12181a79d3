import type { ErrorReply } from '@frutear/core/errors';
import { type AxiosError, type AxiosResponse, create } from 'axios';
import { API_URL } from '../config';
import { Failure } from '../errors';
import { syncServerTime } from '../serverTime';

const REQUEST_TIMEOUT_MS = 8000;

interface Credentials {
  token: string;
  onRejected: () => void;
}

let credentials: Credentials | null = null;

export const http = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

export function setCredentials(nextCredentials: Credentials | null) {
  credentials = nextCredentials;
}

function getAuthorizationHeader() {
  return credentials ? `Bearer ${credentials.token}` : undefined;
}

function readServerTime(response: AxiosResponse) {
  const serverTimeMs = Number(response.headers['server-time']);
  if (serverTimeMs) syncServerTime(serverTimeMs);
  return response;
}

function throwFailure({ response, config }: AxiosError<Partial<ErrorReply> | undefined>): never {
  if (!response) throw new Failure('offline');
  const refusal = response.data?.error;
  // A response without the API's error body comes from a proxy or a captive portal.
  if (!refusal?.code) throw new Failure('unavailable');

  // A late response to an earlier session's request must not end the current session.
  const usedCurrentToken = config?.headers.Authorization === getAuthorizationHeader();
  if (refusal.code === 'unauthenticated' && usedCurrentToken) credentials?.onRejected();
  throw new Failure(refusal.code, refusal);
}

http.interceptors.request.use((request) => {
  request.headers.Authorization = getAuthorizationHeader();
  return request;
});
http.interceptors.response.use(readServerTime, throwFailure);

export async function getJson<Reply>(path: string, params?: object): Promise<Reply> {
  return (await http.get<Reply>(path, { params })).data;
}

export async function sendJson<Reply = void>(
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: object,
): Promise<Reply> {
  return (await http.request<Reply>({ method, url: path, data: body })).data;
}
