import assert from 'node:assert/strict';
import { REASON_STATUS } from '@sifon/rules';
import fc from 'fast-check';
import { TODAY, toRange } from './support/apiClient.js';
import { assertError } from './support/assertions.js';
import { setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

for (const [methodName, field, value] of [
  ['putSegment', 'id', '12'],
  ['putSegment', 'workOrderId', undefined],
  ['putSegment', 'type', 'Work'],
  ['putSegment', 'source', null],
  ['putSegment', 'stop', 'true'],
  ['putSegment', 'startAt', '2027-06-15T09:00:00'],
  ['putSegment', 'startAt', '2027-02-30T09:00:00Z'],
  ['putSegment', 'startAt', '0000-01-01T00:00:00Z'],
  ['putSegment', 'startAt', '2027-06-15T09:00:00+99:00'],
  ['putSegment', 'endAt', ''],
  ['putSegment', 'endAt', 1_800_000_000_000],
  ['putPayment', 'amountCents', '85 50'],
  ['putPayment', 'amountCents', 85.5],
  ['putPayment', 'method', ['cash']],
  ['putPayment', 'note', 'x'.repeat(2001)],
  ['finishOrder', 'closingRemark', 'x'.repeat(2001)],
  ['finishOrder', 'closingRemark', { toString: 1 }],
  ['finishOrder', 'changedAt', 'now'],
]) {
  test(`${methodName} names ${field} when it is ${JSON.stringify(value)?.slice(0, 30)}`, async ({
    worker,
  }) => {
    const response = await worker[methodName]({ [field]: value });
    assertError(response, 422, 'invalid');
    assert.match(response.body.message, new RegExp(`^${field} must be `));
  });
}

test('a stop without an end is invalid', async ({ worker }) => {
  assertError(await worker.startTimer({ stop: true }), 422, 'invalid');
});

for (const [name, text] of Object.entries({
  'truncated JSON': '{"closingRemark":',
  'a form': 'closingRemark=Klaar',
  'an array': '[]',
  null: 'null',
  '30,000 nested arrays': `{"a":${'['.repeat(30_000)}${']'.repeat(30_000)}}`,
})) {
  test(`a body of ${name} is malformed`, async ({ worker, order }) => {
    assertError(
      await worker.sendRequest('post', `/work-orders/${order.id}/finish`, text),
      400,
      'malformed',
    );
  });
}

test('a broken percent escape is malformed', async ({ worker }) => {
  assertError(await worker.deleteSegment('%E0%A4'), 400, 'malformed');
});

test('a body over 64 kB is too large', async ({ worker }) => {
  assertError(await worker.putPayment({ note: 'x'.repeat(65_536) }), 413, 'too_large');
});

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom('\0', '\ud800', '\udfff', '\\u0000', "'", '$1', ':id', '${path}'),
  }),
  fc.constantFrom(
    '__proto__',
    'constructor',
    'toString',
    'toJSON',
    'then',
    '__isYupRef',
    '@instanceof',
  ),
);
const anyInstant = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
const anyObject = fc.dictionary(anyText, fc.oneof(anyText, fc.jsonValue()), { maxKeys: 3 });
const anyValue = fc.oneof(
  fc.jsonValue(),
  anyObject,
  anyText,
  anyInstant,
  fc.uuid(),
  fc.maxSafeInteger(),
);
const anyUrlComponent = anyText.map((text) => encodeURIComponent(text.toWellFormed()));
const anyHeaderValue = fc.oneof(
  fc.string(),
  fc.constantFrom('gzip', 'br', 'Bearer', 'é', 'Etc/GMT+12', 'application/json; charset=utf-7'),
);
const anyHeaders = fc.dictionary(
  fc.constantFrom(
    'Authorization',
    'Content-Encoding',
    'Content-Type',
    'Idempotency-Key',
    'If-None-Match',
    'X-Forwarded-For',
    'X-Time-Zone',
  ),
  anyHeaderValue,
  { maxKeys: 2 },
);

/** Generates a call's valid request with arbitrary changes, so that most reach the services. */
function generateRequests([method, pathTemplate, validParameter, validBody = {}]) {
  const fieldNames = fc.constantFrom('changedAt', ...Object.keys(validBody));
  const changes = fc.oneof(fc.dictionary(fieldNames, anyValue, { maxKeys: 2 }), anyObject);
  const changedBody = changes.map((fields) => ({ ...validBody, ...fields }));
  const parameter = fc.oneof(
    { weight: 3, arbitrary: fc.constant(validParameter) },
    anyUrlComponent,
  );
  return fc.record({
    method: fc.constant(method),
    path: parameter.map((value) => pathTemplate.replace('*', value)),
    body: fc.oneof({ weight: 5, arbitrary: changedBody }, anyValue).map(JSON.stringify),
    headers: anyHeaders,
  });
}

test('arbitrary input never causes a 5xx, and every error has a reason', async (fixture) => {
  const { url } = await fixture.startInstance({ trustedProxyCount: 1 });
  const client = fixture.worker.copyForServer(url);
  const { id } = fixture.order;
  const segment = {
    workOrderId: id,
    type: 'work',
    source: 'timer',
    stop: false,
    ...toRange('09:00', '10:00'),
  };
  const calls = [
    ['post', '/auth/login', '', { email: client.user.email, password: client.user.password }],
    ['post', '/auth/refresh', '', { refreshToken: client.refreshToken }],
    ['post', '/auth/logout', '', { refreshToken: fixture.colleague.refreshToken }],
    ['get', '/health?*', ''],
    ['get', '/schedule?date=*', TODAY],
    ['put', '/time-segments/*', id, segment],
    ['delete', '/time-segments/*', id],
    ['put', '/payments/*', id, { workOrderId: id, amountCents: 1, method: 'cash', note: '' }],
    ['post', '/work-orders/*/finish', id, { closingRemark: '' }],
  ];

  const property = fc.asyncProperty(fc.oneof(...calls.map(generateRequests)), async (request) => {
    await fixture.updateOrder("status = 'in_progress'");
    const { status, body } = await client.sendRequest(
      request.method,
      request.path,
      request.body,
      request.headers,
    );
    assert.ok(status < 500, `status ${status}`);
    assert.equal(status, REASON_STATUS[body.reason] ?? 200);
  });
  await fc.assert(property, { seed: 20_270_615, numRuns: 1500 });
});
