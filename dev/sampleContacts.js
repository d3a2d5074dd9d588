function createBranchEmails(count) {
  return Array.from({ length: count }, (_, index) => ({
    label: 'work',
    address: `branch-${index + 1}@regional-offices.example.test`,
  }));
}

function createBranchAddresses(count) {
  return Array.from({ length: count }, (_, index) => ({
    label: `Branch ${index + 1}`,
    street: `${100 + index} International Harbour Boulevard\nNorth Tower, Floor ${index + 2}, Suite 400`,
    city: 'Springfield',
    region: 'Massachusetts',
    postcode: '01010',
    country: 'United States of America',
  }));
}

/** Fictional contacts in the shape of expo-contacts' `getDetails`. */
export const SAMPLE_CONTACTS = {
  typical: {
    id: 'typical',
    givenName: 'Ana',
    middleName: null,
    familyName: 'Rivera',
    company: 'Northwind',
    department: 'Design',
    jobTitle: 'Lead',
    phones: [
      { label: 'mobile', number: '+1 555 0100' },
      { label: 'home', number: '+1 555 0142' },
    ],
    emails: [
      { label: 'work', address: 'ana@example.test' },
      { label: 'home', address: 'ana.rivera@example.org' },
    ],
    addresses: [
      {
        label: 'home',
        street: '1 Elm St',
        city: 'Springfield',
        region: '',
        postcode: '01010',
        country: 'US',
      },
    ],
    urlAddresses: [{ label: 'homepage', url: 'https://example.test' }],
    image: 'file:///photos/ana.jpg',
    note: 'Door code 4711',
    birthday: { year: 1990, month: 4, day: 12 },
  },
  accented: {
    id: 'accented',
    prefix: 'Dr.',
    givenName: 'José',
    middleName: 'Ñuño',
    familyName: 'García-Müller',
    company: 'Café Société; Söhne, S.L.',
    jobTitle: 'Diseñador',
    phones: [
      { label: 'iPhone', number: '\u202d+34 555 01 02\u202c' },
      { label: 'Estudio', number: '555 01 03' },
    ],
    emails: [{ label: 'work', address: 'jose@example.test' }],
    addresses: [
      {
        label: 'work',
        street: 'Calle Alcalá 12\n3.º B',
        city: 'Málaga',
        region: null,
        postcode: '29001',
        country: 'España',
      },
    ],
  },
  japanese: {
    id: 'japanese',
    givenName: '太郎',
    familyName: '山田',
    company: '北風株式会社',
    department: 'デザイン部',
    jobTitle: '部長',
    phones: [{ label: 'mobile', number: '＋８１　９０－５５５０－０１００' }],
    emails: [{ label: 'work', address: 'yamada@example.test' }],
    addresses: [
      {
        label: 'work',
        street: '丸の内1-2-3',
        city: '千代田区',
        region: '東京都',
        postcode: '100-0005',
        country: '日本',
      },
    ],
  },
  noName: {
    id: 'noName',
    fullName: 'Northwind',
    givenName: null,
    familyName: null,
    company: 'Northwind',
    phones: [{ label: 'main', number: '+1 555 0199' }],
  },
  veryLarge: {
    id: 'veryLarge',
    givenName: 'Maximiliana',
    middleName: 'Alexandrina',
    familyName: 'Featherstonehaugh',
    company: 'Northwind Intercontinental Shipping and Logistics',
    department: 'Regional Offices and Partner Relations',
    jobTitle: 'Senior Vice President',
    phones: [{ label: 'mobile', number: '+1 555 0177' }],
    emails: createBranchEmails(20),
    addresses: createBranchAddresses(16),
  },
  overLimit: { id: 'overLimit', givenName: 'Max', emails: createBranchEmails(301) },
};

/** Changes that the owner can make in the system's Contacts app after choosing the card. */
export const CONTACT_EDITS = {
  none: (contact) => contact,
  phoneRemoved: (contact) => ({ ...contact, phones: contact.phones?.slice(0, -1) }),
  phoneAdded: (contact) => ({
    ...contact,
    phones: [...(contact.phones ?? []), { label: 'work', number: '+1 555 0123' }],
  }),
  companyChanged: (contact) => ({ ...contact, company: 'Southwind' }),
  companyOversized: (contact) => ({ ...contact, company: 'Northwind '.repeat(240) }),
  renamed: (contact) => ({ ...contact, givenName: 'Bea', familyName: 'Soto' }),
  // The picker offers the same card under a new id, as after an account is removed and added.
  deleted: (contact) => ({ ...contact, id: `${contact.id}-recreated` }),
};
