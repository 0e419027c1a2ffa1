import { TODAY } from './time.js';

/** Returns the UUID that a fixture uses for `number`. */
export const getFixtureId = (number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** Inserts the user and the three orders that the dumps in `../fixtures` refer to. */
export async function createFixtureCompany(office) {
  const { id: companyId } = await office.createCompany({ id: getFixtureId(1) });
  const { id: customerId } = await office.createCustomer({ id: getFixtureId(2), companyId });
  const worker = await office.createUser({
    id: getFixtureId(3),
    companyId,
    email: 'worker@sifon.test',
  });
  const orders = [];
  for (const sequence of [1, 2, 3]) {
    const fields = { companyId, customerId, sequence, date: TODAY, assigneeUserId: worker.id };
    orders.push(await office.createOrder({ id: getFixtureId(10 + sequence), ...fields }));
  }
  return { worker, orders };
}
