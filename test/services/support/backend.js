import { after, before } from 'node:test';
import startBackend from './startBackend.js';

/** Runs one backend for the calling test file. The result is filled before the first test. */
export function setUpBackend() {
  const backend = {};
  before(async () => {
    Object.assign(backend, await startBackend());
  });
  after(() => backend.close());
  return backend;
}
