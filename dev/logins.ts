// Every person and firm here is fictional, and the numbers are from Ofcom's range for drama.

export const PASSWORD = 'coppice-demo-1';

export interface Person {
  fullName: string;
  email: string;
  mobile: string;
}

export interface Trader extends Person {
  /** A name that ends in "Ltd" makes a limited company. */
  businessName: string;
}

export const CUSTOMERS = {
  nia: {
    fullName: 'Nia Pritchard',
    businessName: 'Harbour Joinery Ltd',
    email: 'nia@example.com',
    mobile: '+447700900101',
    story: 'Busy, and late in its free year',
  },
  tom: {
    fullName: 'Tom Okafor',
    businessName: 'Lantern Design Ltd',
    email: 'tom@example.com',
    mobile: '+447700900102',
    story: 'Pays the monthly fee',
  },
  priya: {
    fullName: 'Priya Nair',
    businessName: 'Nair Garden Care',
    email: 'priya@example.com',
    mobile: '+447700900103',
    story: 'A sole trader who switched in',
  },
  owen: {
    fullName: 'Owen Rees',
    businessName: 'Tŷ Coch Pottery',
    email: 'owen@example.com',
    mobile: '+447700900104',
    story: 'A new, empty account',
  },
} satisfies Record<string, Trader & { story: string }>;

/** Has never paid in, so the account is abandoned. */
export const ABSENT_CUSTOMER: Trader = {
  fullName: 'Gethin Lloyd',
  businessName: 'Lloyd Van Hire',
  email: 'gethin@example.com',
  mobile: '+447700900107',
};

export const APPLICANT_DOB = '1990-02-03';

/** They have no password yet, and get in by "Find your application". */
export const APPLICANTS = {
  carys: {
    fullName: 'Carys Bowen',
    businessName: 'Bowen Bakes',
    email: 'carys@example.com',
    mobile: '+447700900111',
    story: 'Has just applied',
  },
  idris: {
    fullName: 'Idris Malik',
    businessName: 'Fernhill Cycles Ltd',
    email: 'idris@example.com',
    mobile: '+447700900112',
    story: 'Has a question to answer',
  },
} satisfies Record<string, Trader & { story: string }>;

export const AGENT: Person = {
  fullName: 'Sam Whitlock',
  email: 'sam@example.com',
  mobile: '+447700900100',
};

/** Approves the calls that need a second agent. */
export const SECOND_AGENT: Person = {
  fullName: 'Jo Tremlett',
  email: 'jo@example.com',
  mobile: '+447700900120',
};
