import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { toInstant, toRange, YESTERDAY } from './support/apiClient.js';
import { assertError, assertFields, assertOk, assertRows } from './support/assertions.js';
import { setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

const FRIDAY = '2027-06-11';

test('a PUT returns the stored segment', async ({ worker, order }) => {
  const fields = {
    id: randomUUID(),
    type: 'travel',
    source: 'manual',
    ...toRange('08:00:00.001', '08:20'),
  };
  assert.deepEqual(assertOk(await worker.putSegment(fields)), {
    ...fields,
    workOrderId: order.id,
    userId: worker.id,
    editedAt: null,
  });
});

test('the first segment moves the order to in_progress', async ({ worker, selectOrder }) => {
  await worker.startTimer();
  assert.equal((await selectOrder()).status, 'in_progress');
});

test('deleting the only segment keeps the order in_progress', async ({ worker, selectOrder }) => {
  await worker.deleteSegment(assertOk(await worker.startTimer()).id);
  assert.equal((await selectOrder()).status, 'in_progress');
});

test('upper-case ids address the same record', async ({ worker, order, selectRows }) => {
  const { id } = assertOk(await worker.putSegment());
  assertOk(
    await worker.putSegment({
      id: id.toUpperCase(),
      workOrderId: order.id.toUpperCase(),
      type: 'break',
    }),
  );
  assertRows(await selectRows('time_segments'), [{ id, type: 'break' }]);
});

test('a body cannot set the author or the flags', async ({ worker, colleague, selectRows }) => {
  await worker.putSegment({ userId: colleague.id, late: true, deleted: true });
  assertRows(await selectRows('time_segments'), [
    { user_id: worker.id, late: false, deleted: false },
  ]);
});

for (const [name, range] of Object.entries({
  'ends where another starts': toRange('08:00', '09:00'),
  'starts where another ends': toRange('10:00'),
  'lasts exactly 16 hours': toRange('06:00', '22:00', YESTERDAY),
  'ends 5 minutes ahead of the server': toRange('11:00', '12:05'),
})) {
  test(`a segment that ${name} is accepted`, async ({ worker }) => {
    await worker.putSegment(toRange('09:00', '10:00'));
    assertFields(assertOk(await worker.putSegment(range)), range);
  });
}

for (const [name, range, status, reason] of [
  ['overlaps by 1 ms', toRange('09:59:59.999', '10:30'), 409, 'overlap'],
  ['lies inside another', toRange('09:10', '09:20'), 409, 'overlap'],
  ['encloses another', toRange('08:00', '11:00'), 409, 'overlap'],
  ['is open and starts before another', toRange('08:00'), 409, 'overlap'],
  ['is empty', toRange('11:00', '11:00'), 422, 'end_before_start'],
  ['ends before its start', toRange('11:00', '10:55'), 422, 'end_before_start'],
  ['exceeds 16 hours', toRange('06:00', '22:00:00.001', YESTERDAY), 422, 'too_long'],
  ['ends over 5 minutes ahead', toRange('11:00', '12:05:00.001'), 422, 'in_future'],
  ['starts over 5 minutes ahead', toRange('12:06'), 422, 'in_future'],
]) {
  test(`a segment that ${name} is refused as ${reason}`, async ({ worker, selectRows }) => {
    const { id } = assertOk(await worker.putSegment(toRange('09:00', '10:00')));
    assertError(await worker.putSegment(range), status, reason);
    assertRows(await selectRows('time_segments'), [{ id }]);
  });
}

test('an overlap on another order is refused', async ({ worker, createOrder }) => {
  await worker.putSegment({ workOrderId: (await createOrder()).id });
  assertError(await worker.putSegment(), 409, 'overlap');
});

test("a colleague's segment is no overlap", async ({ worker, colleague }) => {
  await colleague.putSegment();
  assertOk(await worker.putSegment());
});

test('an open segment overlaps everything after its start', async ({ worker }) => {
  await worker.startTimer(toRange('08:00'));
  assertError(await worker.putSegment(), 409, 'overlap');
});

test('a second timer is refused, on any order', async ({ worker, createOrder }) => {
  await worker.startTimer({ workOrderId: (await createOrder()).id });
  assertError(await worker.startTimer(toRange('11:30')), 409, 'timer_already_running');
});

test('a stop closes the segment without marking it as edited', async ({ worker }) => {
  const timer = assertOk(await worker.startTimer());
  assertFields(assertOk(await worker.stopTimer(timer)), {
    endAt: toInstant('11:30'),
    editedAt: null,
  });
});

for (const stopTimes of [
  ['11:20', '11:50'],
  ['11:50', '11:20'],
]) {
  test(`of stops at ${stopTimes.join(' and ')} the earlier end stands`, async ({
    worker,
    selectRows,
  }) => {
    const timer = assertOk(await worker.startTimer());
    for (const time of stopTimes) {
      assertOk(await worker.stopTimer(timer, toInstant(time)));
    }
    assertRows(await selectRows('worker_hours'), [{ work_minutes: 20 }]);
  });
}

test('a timer forgotten on Friday stops only at its real end', async ({ worker }) => {
  const timer = assertOk(await worker.startTimer(toRange('15:00', null, FRIDAY)));
  assertError(await worker.stopTimer(timer, toInstant('07:00')), 422, 'too_long');
  assertOk(await worker.stopTimer(timer, toInstant('17:00', FRIDAY)));
  assertOk(await worker.startTimer(toRange('07:00')));
});

test('a one-minute timer from a clock that is 90 s fast counts a minute', async ({
  clock,
  worker,
  selectRows,
}) => {
  const timer = assertOk(await worker.startTimer(toRange('12:01:30')));
  clock.setTime(toInstant('12:01'));
  await worker.stopTimer(timer, toInstant('12:02:30'));
  assertRows(await selectRows('worker_hours'), [{ work_minutes: 1 }]);
});

test('endAt null reopens a closed segment', async ({ worker, selectRows }) => {
  const timer = assertOk(await worker.startTimer());
  await worker.stopTimer(timer);
  await worker.putSegment(timer);
  assertRows(await selectRows('time_segments'), [{ end_at: null }]);
});

for (const [name, changedAt, expectedTime] of [
  ['becomes editedAt', toInstant('11:45'), '11:45'],
  ["defaults to the server's time", undefined, '12:00'],
  ["is capped at the server's time", toInstant('18:00'), '12:00'],
]) {
  test(`changedAt ${name}`, async ({ worker, selectRows }) => {
    const { id } = assertOk(await worker.putSegment());
    await worker.putSegment({ id, endAt: toInstant('10:30'), changedAt });
    assertRows(await selectRows('time_segments'), [
      { edited_at: new Date(toInstant(expectedTime)) },
    ]);
  });
}

test('writes apply in order of arrival, not of changedAt', async ({ worker, selectRows }) => {
  const { id } = assertOk(await worker.putSegment());
  await worker.putSegment({ id, type: 'travel', changedAt: toInstant('11:00') });
  await worker.putSegment({ id, type: 'break', changedAt: toInstant('10:30') });
  assertRows(await selectRows('time_segments'), [{ type: 'break' }]);
});

test('a DELETE keeps the row, marked as deleted', async ({ worker, selectRows }) => {
  const { id } = assertOk(await worker.putSegment());
  assert.deepEqual(assertOk(await worker.deleteSegment(id)), { id });
  assertRows(await selectRows('time_segments'), [{ id, deleted: true }]);
});

test('a DELETE of an unknown or deleted segment succeeds', async ({ worker }) => {
  const deleted = assertOk(await worker.deleteSegment(assertOk(await worker.putSegment()).id));
  for (const id of [deleted.id, randomUUID()]) {
    assert.deepEqual(assertOk(await worker.deleteSegment(id)), { id });
  }
});

test('a PUT restores a deleted segment', async ({ worker, selectRows }) => {
  const segment = assertOk(await worker.putSegment());
  await worker.deleteSegment(segment.id);
  await worker.putSegment(segment);
  assertRows(await selectRows('time_segments'), [{ deleted: false }]);
});

test('a stop does not restore a discarded timer, and is kept for review', async ({
  worker,
  selectRows,
}) => {
  const { id } = assertOk(await worker.putSegment({ endAt: null }));
  await worker.deleteSegment(id);
  assertError(await worker.putSegment({ id, stop: true }), 409, 'timer_discarded');
  assertRows(await selectRows('time_segments'), [{ deleted: true }]);
  assertRows(await selectRows('review_queue'), [{ record_id: id }]);
});

test('a deleted segment is not restored over its replacement', async ({ worker }) => {
  const segment = assertOk(await worker.putSegment());
  await worker.deleteSegment(segment.id);
  assertOk(await worker.putSegment());
  assertError(await worker.putSegment(segment), 409, 'overlap');
});

test('only its author changes a segment', async ({ worker, colleague, selectRows }) => {
  const timer = assertOk(await worker.startTimer());
  assertError(await colleague.stopTimer(timer), 409, 'not_author');
  assertError(await colleague.deleteSegment(timer.id), 409, 'not_author');
  assertRows(await selectRows('time_segments'), [{ end_at: null, deleted: false }]);
});

test('only its author restores a segment', async ({ worker, colleague }) => {
  const segment = assertOk(await worker.putSegment());
  await worker.deleteSegment(segment.id);
  assertError(await colleague.putSegment(segment), 409, 'not_author');
});

test('a segment never moves to another order', async ({ worker, createOrder }) => {
  const { id } = assertOk(await worker.putSegment());
  assertError(
    await worker.putSegment({ id, workOrderId: (await createOrder()).id }),
    422,
    'invalid',
  );
});
