import { UnreachableError } from './api-client';
import { createHttpApiClient } from './http-api-client';

const AREA = { lat: 42.331, lng: -83.046, radiusMi: 10 };
const api = createHttpApiClient('https://prices.example', 'install-1');
const fetch = jest.fn();
global.fetch = fetch;

const answerWith = (status: number, body: string) =>
  fetch.mockResolvedValue({ ok: status === 200, status, json: async () => JSON.parse(body) });

test('a request carries the install id, what was asked, and nothing else', async () => {
  answerWith(200, '{}');
  await api.stores({ ...AREA, category: undefined, q: 'a&b=c #1' });
  await api.history({ id: '../health', range: 'week' });
  await api.ask({ ...AREA, text: 'vape' });

  const [[storesUrl, stores], [historyUrl], [askUrl, ask]] = fetch.mock.calls;
  expect(storesUrl).toBe('https://prices.example/stores?lat=42.331&lng=-83.046&radiusMi=10&q=a%26b%3Dc+%231');
  expect(stores.headers).toEqual({ 'X-Install-Id': 'install-1' });
  expect(historyUrl).toBe('https://prices.example/listings/..%2Fhealth/history?range=week');
  expect(askUrl).toBe('https://prices.example/ask');
  expect(JSON.parse(ask.body)).toEqual({ ...AREA, text: 'vape', installId: 'install-1' });
});

test.each([
  [404, 'not_found'],
  [409, 'stale_cursor'],
  [422, 'not_understood'],
  [429, 'rate_limited'],
  [502, 'internal'],
])('status %d is the refusal %s, whatever its body', async (status, code) => {
  answerWith(status, '<html>');
  await expect(api.deals(AREA)).rejects.toMatchObject({ code });
});

test('a Wi-Fi sign-in page is no answer', async () => {
  answerWith(200, '<html>');
  await expect(api.deals(AREA)).rejects.toBeInstanceOf(UnreachableError);
});

test('a server that stays silent is given 10 seconds', async () => {
  jest.useFakeTimers();
  fetch.mockImplementation(
    (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const failed = jest.fn();
  api.deals(AREA).catch(failed);

  await jest.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.any(UnreachableError));
});
