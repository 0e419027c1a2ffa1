// What happens to the workers. Each event gets the step's `phone` and `order`, and the step.
import { HOUR_MS, MINUTE_MS, shiftDate, toDateString } from '@sifon/rules';
import { pickItem } from './taps.js';

const CLOCK_SKEWS_MS = [0, 40_000, 90_000, -5 * MINUTE_MS, 20 * MINUTE_MS, 25 * HOUR_MS];
const FOREIGN_KEY_VIOLATION = '23503';

const updateOrder = ({ backend, order }, fields) =>
  backend.updateRow('work_orders', order.id, fields);

export const OFFICE_EVENTS = {
  editOrder: (context, { stepNumber }) =>
    updateOrder(context, { description: `Job ${stepNumber}` }),

  moveOrder(context, { variant }) {
    const today = toDateString(context.backend.clock.now());
    return updateOrder(context, { date: shiftDate(today, pickItem([0, 1, 5], variant)) });
  },

  reassignOrder(context, { variant }) {
    const { crew, otherCrew, colleague } = context.workplace;
    const assignees = [
      { assigneeCrewId: otherCrew.id, assigneeUserId: null },
      { assigneeCrewId: null, assigneeUserId: colleague.id },
      { assigneeCrewId: crew.id, assigneeUserId: null, cancelledAt: null },
    ];
    return updateOrder(context, pickItem(assignees, variant));
  },

  cancelOrder: (context) =>
    updateOrder(context, { cancelledAt: new Date(context.backend.clock.now()) }),

  invoiceOrder: (context) => updateOrder(context, { status: 'invoiced' }),

  reopenOrders: ({ backend, workplace }) =>
    backend.office.query(
      `UPDATE work_orders SET status = 'in_progress'
       WHERE company_id = $1 AND status IN ('finished', 'invoiced')`,
      [workplace.company.id],
    ),

  async deleteOrder({ backend, order }) {
    try {
      await backend.office.query('DELETE FROM work_orders WHERE id = $1', [order.id]);
    } catch (error) {
      // An order with time or a payment cannot be deleted.
      if (error.code !== FOREIGN_KEY_VIOLATION) {
        throw error;
      }
    }
  },

  expireAccessTokens: ({ backend, phone }) =>
    backend.office.query(
      `UPDATE sifon.access_tokens SET expires_at = 'epoch'
       WHERE session_id IN (SELECT id FROM sifon.sessions WHERE user_id = $1)`,
      [phone.user.id],
    ),

  endSessions: ({ backend, phone }) =>
    backend.office.query('DELETE FROM sifon.sessions WHERE user_id = $1', [phone.user.id]),

  /** Disables the account for the length of one sync. */
  async disableAccount({ backend, network, phone }) {
    await backend.updateRow('users', phone.user.id, { active: false });
    phone.device.emitConnectivity(true);
    await network.runUntilIdle();
    await backend.updateRow('users', phone.user.id, { active: true });
  },
};

// Not awaited: these may wait for a response, or be killed.
export const PHONE_EVENTS = {
  changeLink({ network, phone }, { phoneIndex, variant }) {
    const isDown = Boolean(network.linkFaults.get(phoneIndex));
    const fault = pickItem(['lostRequest', 'lostRequest', 'loginPage'], variant);
    network.linkFaults.set(phoneIndex, isDown ? null : fault);
    // The system does not report every change.
    if (variant % 2 === 0) {
      phone.device.emitConnectivity(isDown);
    }
  },

  changeForeground: ({ phone }, { variant }) => phone.device.emitForeground(variant % 3 === 0),

  pullToRefresh: ({ phone }) => phone.session?.sync.synchronize(),

  restartApp: ({ phone }) => phone.startApp(),

  scheduleCrash: ({ phone }, { variant }) =>
    phone.killAfterStatements(variant % 12).then(() => phone.startApp()),

  signOut: ({ phone }) => phone.session && phone.account.signOut(),

  setClock: ({ backend, phone }, { variant }) =>
    phone.systemClock.setTime(backend.clock.now() + pickItem(CLOCK_SKEWS_MS, variant)),
};
