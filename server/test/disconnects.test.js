import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import express from 'express';
import supertest from 'supertest';
import { parseJsonBody } from '../src/middleware/jsonBody.js';

test('a body that is unread when its client disconnects does not count as empty', async () => {
  const app = express();
  const outcome = once(app, 'outcome');
  app.use((request, _response, next) => request.socket.once('close', () => next()).destroy());
  app.use(parseJsonBody, (request) => app.emit('outcome', request.body));
  app.use((error, _request, _response, _next) => app.emit('outcome', error.reason));

  await assert.rejects(async () => supertest(app).post('/').send({ closingRemark: 'Klaar' }));

  assert.deepEqual(await outcome, ['unavailable']);
});
