const EVENT_QUERY = `
  SELECT customers.name, payments.amount_cents, payments.method,
    travel_minutes, work_minutes, break_minutes, work_orders.closing_remark
  FROM work_orders
  JOIN customers ON customers.id = work_orders.customer_id
  LEFT JOIN payments ON payments.work_order_id = work_orders.id
  LEFT JOIN finished_orders ON finished_orders.work_order_id = work_orders.id
  WHERE work_orders.id = $1`;

const formatPayment = (order) =>
  order.amount_cents
    ? `EUR ${(order.amount_cents / 100).toFixed(2)} ${order.method}`
    : 'no payment';

const formatFinish = (order) =>
  [
    `travel ${order.travel_minutes} min`,
    `work ${order.work_minutes} min`,
    `break ${order.break_minutes} min`,
    formatPayment(order),
    // JSON escapes the control characters that a remark could send to the terminal.
    order.closing_remark ? JSON.stringify(order.closing_remark) : 'no remark',
  ].join(', ');

const EVENT_FORMATTERS = {
  payment: formatPayment,
  finished: formatFinish,
  late: () => 'record stored after the order was finished or changed; see review_queue',
  refused: () => 'write refused; see review_queue',
};

async function describeEvent(client, { event, workOrderId }) {
  const { rows } = await client.query(EVENT_QUERY, [workOrderId]);
  return rows.length === 0
    ? `[office] ${event}: unknown order ${workOrderId}; see review_queue`
    : `[office] ${event}: ${rows[0].name}: ${EVENT_FORMATTERS[event](rows[0])}`;
}

/** Calls `printLine` for each event that a back office receives, in the order of arrival. */
export async function listenToOfficeEvents(client, printLine) {
  let queue = Promise.resolve();
  client.on('notification', ({ payload }) => {
    queue = queue
      .then(() => describeEvent(client, JSON.parse(payload)))
      .then(printLine, (error) => printLine(`[office] Cannot read ${payload}: ${error.message}`));
  });
  await client.query('LISTEN sifon_office');
}
