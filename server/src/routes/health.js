import { Router } from 'express';

export function createHealthRouter({ maintenanceService }) {
  return Router().get('/health', async (request, response) => {
    await maintenanceService.pingDatabase();
    response.json({ status: 'ok' });
  });
}
