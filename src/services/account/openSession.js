import SyncService from '../sync/SyncService.js';
import NoticeService from '../work/NoticeService.js';
import OrderService from '../work/OrderService.js';
import TimeService from '../work/TimeService.js';
import WorkStore from '../work/WorkStore.js';

/** Creates the services of one signed-in user, and starts syncing. */
export default async function openSession({ user, client, device, database, clock }) {
  const store = await WorkStore.load({ database, user, clock, createId: device.createId });
  const sync = new SyncService({ store, client, clock, device });
  sync.start();
  return {
    user,
    store,
    sync,
    time: new TimeService(store),
    orders: new OrderService(store, sync),
    notices: new NoticeService(store),

    /** Commits `lastTransaction` and ends the session. If it fails, the session goes on. */
    async close(lastTransaction) {
      const result = await store.close(lastTransaction);
      sync.stop();
      client.close();
      return result;
    },
  };
}
