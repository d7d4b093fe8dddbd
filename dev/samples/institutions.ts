import { OPENING_DAYS, type Institution, type OpeningPeriod } from '../../src/domain/directory';
import type { ProtectionScope } from '../../src/domain/helpLink';
import { MINIMAL_DIRECTORY } from './directory';

export const OFFICE_HOURS: OpeningPeriod[] = [
  { days: ['mon', 'tue', 'wed', 'thu', 'fri'], opens: '07:00', closes: '16:00' },
];

export const ALL_HOURS: OpeningPeriod[] = [
  { days: [...OPENING_DAYS], opens: '00:00', closes: '24:00' },
];

export function buildInstitution(name: string, fields: Partial<Institution> = {}): Institution {
  return {
    id: name,
    name,
    purposes: ['information'],
    address: 'Calle 1 # 2-3',
    lat: 4.6,
    lon: -74.076,
    phone: null,
    hours: null,
    services: [],
    locality: null,
    category: null,
    phoneMenuOption: null,
    phoneExtension: null,
    openingPeriods: null,
    source: null,
    translations: {},
    ...fields,
  };
}

/** In order of distance from the fake phone, and too far apart to form a cluster. */
export const SAMPLE_INSTITUTIONS = [
  buildInstitution('CAI Centro', { category: 'cai', purposes: [], locality: 'Kennedy' }),
  buildInstitution('URI Norte', {
    category: 'uri',
    purposes: ['justice', 'protection'],
    lat: 4.61,
  }),
  buildInstitution('Comisaría Sur', {
    category: 'comisaria_familia',
    purposes: ['protection'],
    lat: 4.62,
    locality: 'Kennedy',
    phone: '3000000001',
    phoneMenuOption: '4',
    phoneExtension: '100',
    hours: 'Lunes a viernes',
    openingPeriods: OFFICE_HOURS,
    services: ['Pedir protección'],
    source: { name: 'Entidad de ejemplo', date: '2025-06-30' },
    translations: { en: { hours: 'Monday to Friday', services: ['Request protection'] } },
  }),
  buildInstitution('Hospital Oriente', {
    category: 'public_emergency',
    purposes: ['health'],
    lat: 4.63,
    openingPeriods: ALL_HOURS,
  }),
  buildInstitution('Casa de Justicia Occidente', {
    category: 'casa_justicia',
    purposes: ['justice'],
    lat: 4.64,
  }),
  buildInstitution('Área de Orientación', { lat: null, lon: null }),
];

/** Its one topic links to Find Help with each of `protectionScopes`. */
export function buildInstitutionDirectory(protectionScopes: ProtectionScope[] = []): unknown {
  const helplineNames = {
    'linea-purpura': 'Línea Púrpura',
    'una-llamada-de-vida': 'Una Llamada de Vida',
    'linea-122': 'Línea de la Fiscalía',
  };
  return {
    ...MINIMAL_DIRECTORY,
    institutions: SAMPLE_INSTITUTIONS,
    topics: [{ ...MINIMAL_DIRECTORY.topics[0], protectionScopes }],
    helplines: Object.entries(helplineNames).map(([id, name], order) => ({
      id,
      name,
      order,
      description: '',
      phone: `300000001${order}`,
      phoneLabel: `300 000 001${order}`,
    })),
    holidays: ['2027-01-11'],
  };
}
