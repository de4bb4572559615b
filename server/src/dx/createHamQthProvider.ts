import { HOUR_MS, MINUTE_MS } from '@callsign-lookup/core';
import { fetchUpstream, type UpstreamResponse } from '../upstream/fetchUpstream';
import { parseRetryAfter } from '../upstream/parseRetryAfter';
import { UpstreamError } from '../upstream/UpstreamError';
import type { DxProvider } from './DxProvider';
import { parseCallbookResponse, parseLoginResponse } from './hamQthResponses';

/** Covers the login and the lookup together, and is shorter than the app's own 5 s timeout. */
const LOOKUP_TIMEOUT_MS = 4_000;
const REJECTED_TOKEN_BACKOFF_MS = 5 * MINUTE_MS;
const MAX_BODY_BYTES = 256 * 1024;
const APP_NAME = 'CallsignLookup';

interface HamQthOptions {
  baseUrl: string;
  /** Without credentials, every lookup fails before any request is sent. */
  credentials: { callsign: string; password: string } | null;
  timeoutMs?: number;
  getTime?: () => number;
}

interface Session {
  token: string;
  expiryTime: number;
}

/** Creates a client of HamQTH's API v2. All lookups share one login. */
export function createHamQthProvider({
  baseUrl,
  credentials,
  timeoutMs = LOOKUP_TIMEOUT_MS,
  getTime = Date.now,
}: HamQthOptions): DxProvider {
  let session: Session | undefined;
  let pendingLogin: Promise<Session> | undefined;
  let backoff = { endTime: 0, reason: '' };

  function startBackoff(durationMs: number, reason: string): void {
    const endTime = getTime() + durationMs;
    if (endTime > backoff.endTime) backoff = { endTime, reason };
  }

  function assertRequestAllowed(): void {
    if (credentials === null) throw new UpstreamError('HAMQTH_CALLSIGN and HAMQTH_PASSWORD are not both set');
    if (getTime() < backoff.endTime)
      throw new UpstreamError(
        `${backoff.reason}; no request until ${new Date(backoff.endTime).toISOString()}`,
      );
  }

  async function sendRequest(
    path: string,
    deadline: number,
    init: { headers: Record<string, string>; method?: string; body?: string },
  ): Promise<UpstreamResponse> {
    assertRequestAllowed();
    const response = await fetchUpstream(`${baseUrl}/${path}`, {
      ...init,
      // A redirect would resend the password to another URL.
      redirect: 'error',
      timeoutMs: Math.max(Math.round(deadline - performance.now()), 0),
      maxBodyBytes: MAX_BODY_BYTES,
    });
    const retryAfter = response.headers.get('Retry-After');
    if (response.status === 429 || (response.status >= 500 && retryAfter !== null))
      startBackoff(parseRetryAfter(retryAfter ?? '', getTime()), `HamQTH returned HTTP ${response.status}`);
    return response;
  }

  async function createSession(deadline: number): Promise<Session> {
    const response = await sendRequest('login', deadline, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(credentials),
    });
    if (response.status === 401 || response.status === 403) {
      // HamQTH rate-limits an account after repeated failed logins.
      startBackoff(
        HOUR_MS,
        `HamQTH rejected HAMQTH_CALLSIGN and HAMQTH_PASSWORD with HTTP ${response.status}`,
      );
      throw new UpstreamError(backoff.reason);
    }
    const { token, expiresIn } = parseLoginResponse(response);
    session = { token, expiryTime: getTime() + expiresIn * 1000 };
    return session;
  }

  async function getSession(deadline: number): Promise<Session> {
    if (session && getTime() < session.expiryTime) return session;
    pendingLogin ??= createSession(deadline).finally(() => (pendingLogin = undefined));
    return pendingLogin;
  }

  async function requestEntry(callsign: string, deadline: number): Promise<UpstreamResponse> {
    const usedSession = await getSession(deadline);
    const response = await sendRequest(`callbook/${encodeURIComponent(callsign)}?app=${APP_NAME}`, deadline, {
      headers: { Authorization: `Bearer ${usedSession.token}` },
    });
    // Expiring `usedSession` keeps a newer session that a concurrent lookup has created.
    if (response.status === 401) usedSession.expiryTime = 0;
    return response;
  }

  return {
    async findEntry(callsign, beforeRequest) {
      const deadline = performance.now() + timeoutMs;
      await pendingLogin;
      assertRequestAllowed();
      await beforeRequest?.();
      let response = await requestEntry(callsign, deadline);
      if (response.status === 401) response = await requestEntry(callsign, deadline);
      if (response.status === 401)
        startBackoff(REJECTED_TOKEN_BACKOFF_MS, 'HamQTH rejected a new token with HTTP 401');
      return parseCallbookResponse(response, getTime());
    },
  };
}
