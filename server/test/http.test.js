import assert from 'node:assert/strict';
import { ApiClient, TODAY } from './support/apiClient.js';
import { assertError, assertFields, assertOk } from './support/assertions.js';
import { setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

const ORIGIN = 'http://localhost:8081';
const PREFLIGHT_HEADERS = { Origin: ORIGIN, 'Access-Control-Request-Method': 'PUT' };

const sendPreflight = (url, headers = PREFLIGHT_HEADERS) =>
  new ApiClient(url).sendRequest('options', '/payments/1', undefined, headers);

test('/health answers GET and HEAD without a token', async ({ api }) => {
  const client = new ApiClient(api.url);
  assert.deepEqual(assertOk(await client.sendRequest('get', '/health')), { status: 'ok' });
  assertOk(await client.sendRequest('head', '/health'));
});

test('there is no sign-up route', async ({ api }) => {
  assertError(await new ApiClient(api.url).sendRequest('post', '/auth/register'), 404, 'not_found');
});

test("every response has no-store and the date of the server's clock", async ({ worker }) => {
  const schedule = await worker.requestSchedule();
  const notModified = await worker.requestSchedule(TODAY, {
    'If-None-Match': schedule.get('ETag'),
  });
  const notFound = await worker.sendRequest('get', '/');
  for (const { headers } of [schedule, notModified, notFound, await worker.finishOrder()]) {
    assertFields(headers, { 'cache-control': 'no-store', date: 'Tue, 15 Jun 2027 10:00:00 GMT' });
  }
});

test('CORS is closed by default', async ({ api, worker }) => {
  const schedule = await worker.requestSchedule(TODAY, { Origin: ORIGIN });
  for (const response of [schedule, await sendPreflight(api.url)]) {
    assert.equal(response.get('Access-Control-Allow-Origin'), undefined);
  }
});

test('a configured origin can read the headers that the app needs', async ({
  worker,
  startInstance,
}) => {
  const { url } = await startInstance({ corsOrigins: [ORIGIN] });
  const response = await worker.copyForServer(url).requestSchedule(TODAY, { Origin: ORIGIN });
  assert.equal(response.get('Access-Control-Expose-Headers'), 'Date,ETag,Retry-After');
});

test('only a configured origin gets a cacheable preflight', async ({ startInstance }) => {
  const { url } = await startInstance({ corsOrigins: [ORIGIN] });
  assertFields((await sendPreflight(url)).headers, {
    'access-control-allow-origin': ORIGIN,
    'access-control-max-age': '7200',
  });
  const response = await sendPreflight(url, { ...PREFLIGHT_HEADERS, Origin: 'http://other.test' });
  assert.equal(response.get('Access-Control-Allow-Origin'), undefined);
});
