// In a file of its own because it waits 15 s of real time.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import HttpClient from '../../src/services/api/HttpClient.js';
import { setUpScenarios } from './support/scenario.js';

const test = setUpScenarios();

/** Starts a proxy to `serverUrl` that delays the response to the first PUT by `delayMs`. */
async function startDelayingProxy(serverUrl, delayMs) {
  const putDelaysMs = [delayMs];
  const proxy = createServer((request, response) => {
    const { method, headers, url } = request;
    const upstream = sendRequest(serverUrl + url, { method, headers }, (upstreamResponse) => {
      const { statusCode, headers: responseHeaders } = upstreamResponse;
      const relayResponse = () =>
        upstreamResponse.pipe(response.writeHead(statusCode, responseHeaders));
      setTimeout(relayResponse, (method === 'PUT' && putDelaysMs.shift()) || 0).unref();
    });
    request.pipe(upstream);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return proxy;
}

test('a payment that is answered after 16 s times out at 15 s and is stored once', async (scenario, testContext) => {
  const { worker, order, office, serverUrl, addPhone, advanceTime } = scenario;
  const proxy = await startDelayingProxy(serverUrl, 16_000);
  testContext.after(() => proxy.close().closeAllConnections());
  const httpClient = new HttpClient(`http://127.0.0.1:${proxy.address().port}`);
  const phone = await addPhone(worker, { httpClient });

  const startTime = performance.now();
  await phone.savePayment(order, 8550);
  await phone.network.waitUntilIdle();
  const elapsedMs = performance.now() - startTime;
  assert.ok(elapsedMs > 14_900, `timed out after ${elapsedMs} ms`);
  assert.deepEqual([phone.syncStatus, phone.outbox.length], ['offline', 1]);

  await advanceTime(5000);

  assert.deepEqual(await office.listAmounts(), [8550]);
  assert.deepEqual([phone.outbox, phone.notices], [[], []]);
});
