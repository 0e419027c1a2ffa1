// Interrupts a transaction at each of its SQL statements: all of it is stored, or none.
import assert from 'node:assert/strict';
import { setUpScenarios } from './support/scenario.js';
import { isWrite } from './support/TestNetwork.js';
import { formatSegment, parseInterval } from './support/time.js';

const test = setUpScenarios();

const INITIAL_STATE = ['in_progress', 'work 10:00-'];

// `statementCount` includes BEGIN and COMMIT. A test below keeps it true.
const TAPS = {
  'a switch': {
    statementCount: 4,
    runTap: ({ phone, order }) => phone.startTimer(order, 'break'),
    expectedState: ['in_progress', 'work 10:00-11:00', 'break 11:00-'],
  },
  'a split': {
    statementCount: 5,
    runTap: ({ phone, order }) =>
      phone.saveEntry(order, { type: 'break', ...parseInterval('10:20', '10:30') }, 'split'),
    expectedState: ['in_progress', 'work 10:00-10:20', 'break 10:20-10:30', 'work 10:30-'],
  },
  'a finish': {
    statementCount: 4,
    runTap: ({ phone, order }) => phone.finishOrder(order, { stopTimer: true }),
    expectedState: ['finished', 'work 10:00-11:00'],
  },
};

const ACKNOWLEDGEMENTS = {
  'a stored finish': {
    statementCount: 5,
    orderFields: { sequence: 9 },
    expectedState: { finishedCount: 1, refusedCount: 0, noticeEntities: [], draft: '' },
  },
  'a refused finish': {
    statementCount: 6,
    orderFields: { assigneeCrewId: null },
    expectedState: {
      finishedCount: 0,
      refusedCount: 1,
      noticeEntities: ['finish', 'order'],
      draft: 'Klaar',
    },
  },
};

function recordStatements(phone) {
  const statements = [];
  phone.beforeStatement = (sql) => void statements.push(sql);
  return statements;
}

function assertOneTransaction(statements, statementCount) {
  assert.deepEqual([statements[0], statements.indexOf('COMMIT')], ['BEGIN', statementCount - 1]);
}

function failStatement(phone, statementIndex) {
  let nextIndex = 0;
  phone.beforeStatement = () => {
    nextIndex += 1;
    if (nextIndex === statementIndex + 1) {
      throw new Error('database or disk is full');
    }
  };
}

/** Asserts the order's status and segments on the phone, and on the server after a sync. */
async function assertState({ phone, order, office }, expectedState) {
  const { status, timeSegments } = phone.view.orders[order.id];
  assert.deepEqual([status, ...timeSegments.map(formatSegment)], expectedState);

  await phone.reconnect();
  const [row] = await office.query('SELECT status FROM work_orders WHERE id = $1', [order.id]);
  assert.deepEqual([row.status, ...(await office.listSegments())], expectedState);
  assert.deepEqual([phone.outbox, phone.notices], [[], []]);
}

async function prepareTap({ phone, order, advanceTo }) {
  await phone.startTimer(order);
  await advanceTo('11:00');
}

for (const [name, { statementCount, runTap, expectedState }] of Object.entries(TAPS)) {
  async function assertNothingSaved(scenario) {
    await assertState(scenario, INITIAL_STATE);
    await runTap(scenario);
    await assertState(scenario, expectedState);
  }

  async function killDuringTap(scenario, completedCount) {
    await prepareTap(scenario);
    const killed = scenario.phone.killAfterStatements(completedCount);
    runTap(scenario);
    await killed;
    await scenario.phone.startApp();
  }

  test(`${name} is one transaction of ${statementCount} statements`, async (scenario) => {
    await prepareTap(scenario);
    const statements = recordStatements(scenario.phone);
    await runTap(scenario);

    assertOneTransaction(statements, statementCount);
    assert.equal(statements.length, statementCount);
  });

  for (let index = 0; index < statementCount; index += 1) {
    test(`${name} that is killed at statement ${index + 1} saves nothing`, async (scenario) => {
      await killDuringTap(scenario, index);
      await assertNothingSaved(scenario);
    });

    test(`${name} that fails at statement ${index + 1} rejects and saves nothing`, async (scenario) => {
      await prepareTap(scenario);
      failStatement(scenario.phone, index);
      await assert.rejects(runTap(scenario));
      await assertNothingSaved(scenario);
    });
  }

  test(`${name} that is killed after COMMIT is delivered whole`, async (scenario) => {
    await killDuringTap(scenario, statementCount);
    await assertState(scenario, expectedState);
  });
}

for (const [name, { statementCount, orderFields, expectedState }] of Object.entries(
  ACKNOWLEDGEMENTS,
)) {
  /** Sends a finish, and returns the function that lets its response reach the phone. */
  async function sendFinish({ phone, order, office }) {
    await phone.saveEntry(order, parseInterval('08:00', '09:00'));
    await phone.session.orders.saveRemarkDraft(order.id, 'Klaar');
    await phone.synchronize();
    await office.updateOrder(order, orderFields);
    const releaseResponses = phone.network.holdResponses(isWrite);
    await phone.finishOrder(order, { remark: 'Klaar' });
    await phone.network.waitUntilIdle();
    return releaseResponses;
  }

  async function assertAcknowledged({ phone, order, office }) {
    await phone.network.waitUntilIdle();
    const actualState = {
      finishedCount: (await office.listFinishedOrders()).length,
      refusedCount: (await office.listReviewQueue()).length,
      noticeEntities: phone.notices.map(({ entity }) => entity).sort(),
      draft: phone.session.orders.getRemarkDraft(order.id),
    };
    assert.deepEqual([phone.outbox, actualState], [[], expectedState]);
  }

  test(`acknowledging ${name} is one transaction of ${statementCount} statements`, async (scenario) => {
    const releaseResponses = await sendFinish(scenario);
    const statements = recordStatements(scenario.phone);
    releaseResponses();

    await assertAcknowledged(scenario);
    assertOneTransaction(statements, statementCount);
  });

  for (let index = 0; index <= statementCount; index += 1) {
    test(`acknowledging ${name} survives a kill after ${index} statements`, async (scenario) => {
      const { phone } = scenario;
      const releaseResponses = await sendFinish(scenario);
      const killed = phone.killAfterStatements(index);
      releaseResponses();
      // The poll supplies the statement after COMMIT.
      await Promise.all([killed, scenario.advanceTo('10:01')]);
      await phone.startApp();

      assert.equal(phone.outbox.length, index < statementCount ? 1 : 0);
      await assertAcknowledged(scenario);
    });
  }

  for (let index = 0; index < statementCount; index += 1) {
    test(`acknowledging ${name} is retried if statement ${index + 1} fails`, async (scenario) => {
      const releaseResponses = await sendFinish(scenario);
      failStatement(scenario.phone, index);
      releaseResponses();
      await scenario.advanceTime(5000);

      await assertAcknowledged(scenario);
    });
  }
}
