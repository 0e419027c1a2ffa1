const ORDER_DETAILS = [
  {
    customer: {
      name: 'Residentie Leiezicht',
      street: 'Leiekaai 3',
      postalCode: '9000',
      city: 'Gent',
    },
    order: { slotStart: '07:30', slotEnd: '09:00', description: 'Standleiding keuken verstopt' },
  },
  {
    customer: {
      name: 'Bakkerij De Korenaar',
      street: 'Molenstraat 14',
      postalCode: '9090',
      city: 'Melle',
      phone: '09 000 00 00',
    },
    order: {
      slotStart: '09:30',
      slotEnd: '11:00',
      description: 'Vetafscheider ledigen en afvoer spoelen tot aan de straat.',
      siteNotes: 'Ingang via de poort. Deksel ligt achteraan.',
    },
  },
  {
    customer: {
      name: 'Garage Noord',
      street: 'Dorp-West 80',
      postalCode: '9080',
      city: 'Lochristi',
    },
    order: {
      slotStart: '11:30',
      slotEnd: '13:00',
      description: 'Camera-inspectie van de hoofdriool',
    },
  },
];

/**
 * Inserts a company with one crew of two, `worker` and `colleague`, and three orders for that crew
 * on `date`. `orders[n]` has sequence `n + 1`, and carries its `customerName`.
 */
export async function createWorkplace(office, date) {
  const company = await office.createCompany();
  const companyId = company.id;
  const crew = await office.createCrew({ companyId, name: 'Wagen 2' });
  const addUser = (fields) => office.createUser({ companyId, crewId: crew.id, ...fields });

  async function addOrder(customerFields, orderFields) {
    const customer = await office.createCustomer({ companyId, ...customerFields });
    const order = await office.createOrder({
      companyId,
      customerId: customer.id,
      date,
      assigneeCrewId: crew.id,
      ...orderFields,
    });
    return { ...order, customerName: customer.name };
  }

  const orders = [];
  // Inserted out of sequence, so that a missing sort shows.
  for (const index of [1, 0, 2]) {
    const { customer, order } = ORDER_DETAILS[index];
    orders[index] = await addOrder(customer, { ...order, sequence: index + 1 });
  }

  return {
    company,
    crew,
    otherCrew: await office.createCrew({ companyId, name: 'Wagen 3' }),
    worker: await addUser({ displayName: 'Technicus A' }),
    colleague: await addUser({ displayName: 'Technicus B' }),
    orders,
    addUser,
    addOrder,
  };
}
