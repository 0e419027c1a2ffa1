import { Router } from 'express';
import { requireCaller } from '../middleware/authentication.js';
import { parseJsonBody } from '../middleware/jsonBody.js';
import { FINISH_ORDER } from '../services/writes/finish.js';
import { PUT_PAYMENT } from '../services/writes/payments.js';
import { DELETE_SEGMENT, PUT_SEGMENT } from '../services/writes/timeSegments.js';

export function createWriteRouter({ authService, writeService }) {
  const handleWrite = (operation) => [
    requireCaller(authService),
    parseJsonBody,
    async (request, response) => {
      const { status, body } = await writeService.executeWrite(operation, {
        caller: response.locals.caller,
        idempotencyKey: request.get('Idempotency-Key'),
        id: request.params.id,
        body: request.body,
      });
      response.status(status).json(body);
    },
  ];

  return Router()
    .put('/time-segments/:id', handleWrite(PUT_SEGMENT))
    .delete('/time-segments/:id', handleWrite(DELETE_SEGMENT))
    .put('/payments/:id', handleWrite(PUT_PAYMENT))
    .post('/work-orders/:id/finish', handleWrite(FINISH_ORDER));
}
