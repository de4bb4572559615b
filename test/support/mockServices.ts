import type { AppConfig } from '../../src/api/AppConfig';

export const TEST_CONFIG: AppConfig = {
  serverUrl: 'https://server.test',
  licenseServiceUrl: 'https://license.test',
  solarFeedUrl: 'https://solar.test',
  spaceWeatherUrl: 'https://space-weather.test',
};

/**
 * Replaces `fetch` in a screen test and returns the mock. `getResponse` returns, or resolves to, a `Response`, a
 * string body, a JSON body, or `undefined` for a network error. An abort rejects a pending request.
 */
export function mockServices(getResponse: (url: URL, init: RequestInit) => unknown) {
  async function createResponse(url: string, init: RequestInit): Promise<Response> {
    const response = await getResponse(new URL(url), init);
    if (response === undefined) throw new TypeError(`network request failed: url=${url}`);
    if (response instanceof Response) return response;
    return new Response(typeof response === 'string' ? response : JSON.stringify(response));
  }

  const fetchMock = jest.fn(
    (url: string, init: RequestInit) =>
      new Promise<Response>((resolve, reject) => {
        init.signal?.addEventListener('abort', () => reject(new Error(`request aborted: url=${url}`)));
        createResponse(url, init).then(resolve, reject);
      }),
  );
  globalThis.fetch = fetchMock as typeof fetch;
  return fetchMock;
}
