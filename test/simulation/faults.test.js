import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { setUpBackend } from '../services/support/backend.js';
import historyArbitrary from './history.js';
import Simulation from './Simulation.js';

const HISTORY_COUNT = Number(process.env.SIMULATION_HISTORIES ?? 60);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

// A run without these outcomes would prove little.
const REQUIRED_OUTCOMES = ['time_segment', 'payment', 'finish'].flatMap((entity) => [
  `${entity} stored`,
  `${entity} refused`,
]);

const backend = setUpBackend();

test(`every saved write reaches the office once in ${HISTORY_COUNT} histories`, async (testContext) => {
  const totals = {};
  function addToTotal(name, count) {
    totals[name] = (totals[name] ?? 0) + count;
  }

  async function runHistory(history) {
    const simulation = new Simulation(backend);
    await simulation.runHistory(history);

    addToTotal('steps', history.steps.length);
    addToTotal('network faults', simulation.network.faultCount);
    addToTotal('repeated deliveries', simulation.ledger.repeatCount);
    for (const { entity, outcome, isResend } of simulation.ledger.writes) {
      addToTotal('resent timer writes', isResend ? 1 : 0);
      addToTotal(`${entity} ${outcome.refusal ? 'refused' : 'stored'}`, 1);
    }
  }

  await fc.assert(fc.asyncProperty(historyArbitrary, runHistory), {
    numRuns: HISTORY_COUNT,
    seed: SEED,
    unbiased: true,
    includeErrorInReport: true,
    // Shrinking replays hundreds of histories, so it runs only on request.
    endOnFailure: !process.env.SIMULATION_PATH,
    path: process.env.SIMULATION_PATH,
  });

  testContext.diagnostic(JSON.stringify(totals));
  assert.deepEqual(
    REQUIRED_OUTCOMES.filter((name) => !totals[name]),
    [],
  );
});
