// Belgian subscriber numbers never start with 0, so none of these phone numbers reaches anyone.

export const DEMO_COMPANY_NAME = 'Demo Ontstoppingsdienst';
export const DEMO_PASSWORD = 'sifon-demo';

const DUTCH_JOBS = [
  {
    customer: {
      name: 'Bakkerij De Korenaar',
      phone: '09 000 00 01',
      street: 'Dendermondsesteenweg 112',
      postalCode: '9000',
      city: 'Gent',
    },
    description: 'Vetafscheider ledigen en de afvoer van de spoelkeuken onder hoge druk reinigen.',
    siteNotes: 'Parkeren op de koer. Het deksel ligt achter de koelcel.',
  },
  {
    customer: {
      name: 'Residentie Leiezicht',
      phone: '09/000.00.02',
      street: 'Kortrijksesteenweg 48',
      postalCode: '9800',
      city: 'Deinze',
    },
    description: 'Standleiding verstopt: water komt terug in de douche op het gelijkvloers.',
    siteNotes: 'Sleutel van de kelder bij de conciërge, bel 0.1.',
  },
  {
    customer: {
      name: "Basisschool 't Klimrek",
      phone: '+32 (0)9 000 00 03',
      street: 'Kerkstraat 7',
      postalCode: '9090',
      city: 'Melle',
    },
    description: 'Kolken van de speelplaats ruimen en camera-inspectie tot aan de straat.',
    siteNotes: null,
  },
  {
    customer: {
      name: 'Garage Scheldekant',
      phone: '09 000 00 04 of 09 000 00 05',
      street: 'Zuidlaan 23',
      postalCode: '9230',
      city: 'Wetteren',
    },
    description: 'Septische put ledigen (3.000 l) en de overloop controleren.',
    siteNotes: 'Er is 30 m slang nodig.',
  },
];

const FRENCH_JOBS = [
  {
    customer: {
      name: "Brasserie de l'Écluse",
      phone: '081 00 00 01',
      street: 'Rue des Brasseurs 15',
      postalCode: '5000',
      city: 'Namur',
    },
    description: 'Déboucher le siphon de sol de la cuisine et curer la canalisation.',
    siteNotes: 'Entrée par la cour, à gauche de la terrasse.',
  },
  {
    customer: {
      name: 'Résidence Les Tilleuls',
      phone: '081/00.00.02',
      street: "Rue d'Enhaive 64/2",
      postalCode: '5100',
      city: 'Jambes',
    },
    description: "Odeurs d'égout dans la cave : inspection par caméra et test de fumée.",
    siteNotes: 'Demander la clé au concierge.',
  },
  {
    customer: {
      name: 'Crèche Pomme & Cannelle',
      phone: '081 00 00 03',
      street: 'Chaussée de Wavre 9',
      postalCode: '5030',
      city: 'Gembloux',
    },
    description: 'WC bouché au rez-de-chaussée. Contrôler la chambre de visite.',
    siteNotes: null,
  },
];

/** `sequences` lists today's and tomorrow's orders, in the order that the office creates them. */
export const DEMO_CREWS = [
  {
    name: 'Ploeg Gent',
    accounts: [
      { displayName: 'Demo 1', email: 'demo1@sifon.test', locale: null },
      { displayName: 'Demo 2', email: 'demo2@sifon.test', locale: 'nl' },
    ],
    jobs: DUTCH_JOBS,
    sequences: [[2, 1, 3], [1]],
  },
  {
    name: 'Équipe Namur',
    accounts: [{ displayName: 'Demo 3', email: 'demo3@sifon.test', locale: 'fr' }],
    jobs: FRENCH_JOBS,
    sequences: [[1, 2], [1]],
  },
];

export const SLOT_BY_SEQUENCE = {
  1: ['08:00', '10:00'],
  2: ['10:30', '12:00'],
  3: ['13:00', '15:30'],
};
