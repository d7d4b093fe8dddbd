import type { AlertEvent, AlertStatus } from '../../src/domain/alertEvent';
import type { Contact } from '../../src/domain/contact';

const CREATED_AT = '2027-01-02T15:00:00.000Z';

function createId(serialNumber: number): string {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

function createContact(serialNumber: number, name: string, relationship: string | null): Contact {
  return {
    id: createId(serialNumber),
    name,
    phone: `+5730000000${String(serialNumber).padStart(2, '0')}`,
    relationship,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

export const SAMPLE_CONTACTS: Contact[] = [
  createContact(1, 'Mamá', null),
  createContact(2, 'Doña Gloria', 'Vecina'),
  createContact(3, 'Paola', 'Hermana'),
];

export const SAMPLE_LANDLINE_CONTACT: Contact = {
  ...createContact(4, 'Abuela Inés', null),
  phone: '+576012000000',
};

/** As many contacts as can be stored, with a landline, a foreign number and a long name. */
export const SAMPLE_FULL_CONTACT_LIST: Contact[] = [
  ...SAMPLE_CONTACTS,
  SAMPLE_LANDLINE_CONTACT,
  createContact(5, 'María Fernanda de los Ángeles Rodríguez Castañeda', 'Compañera de trabajo'),
  { ...createContact(6, 'Yurani', 'Prima'), phone: '+12025550106' },
  createContact(7, 'Camilo', 'Hermano'),
  createContact(8, 'Luz Dary', 'Amiga'),
  createContact(9, 'Sandra', null),
  createContact(10, 'Don Jairo', 'Vecino'),
];

function createAlertEvent(
  serialNumber: number,
  createdAt: string,
  status: AlertStatus,
): AlertEvent {
  return {
    id: createId(serialNumber),
    createdAt,
    contactIds: SAMPLE_CONTACTS.map(({ id }) => id),
    includedLocation: true,
    lat: 4.59808,
    lon: -74.07604,
    status,
  };
}

export const SAMPLE_ALERT_EVENTS: AlertEvent[] = [
  createAlertEvent(104, '2027-01-09T02:15:00.000Z', 'composed'),
  { ...createAlertEvent(103, '2027-01-06T23:42:00.000Z', 'sent'), contactIds: [createId(1)] },
  {
    ...createAlertEvent(102, '2027-01-06T23:40:00.000Z', 'failed'),
    includedLocation: false,
    lat: null,
    lon: null,
  },
  createAlertEvent(101, '2027-01-03T13:05:00.000Z', 'cancelled'),
];
