import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Tag } from '../Tag';

const SECURITY_PUBLISHER = 'Secretaría Distrital de Seguridad, Convivencia y Justicia';
const HEALTH_PUBLISHER = 'Secretaría Distrital de Salud';

/** `licence` is absent where the publisher states none. */
const CREDIT_SECTIONS = [
  {
    id: 'institutions',
    credits: [
      { id: 'women', publisher: 'Secretaría Distrital de la Mujer' },
      { id: 'family', publisher: 'Secretaría Distrital de Integración Social' },
      { id: 'justice', publisher: SECURITY_PUBLISHER },
      { id: 'police', publisher: SECURITY_PUBLISHER, licence: 'CC BY-SA 4.0' },
      { id: 'emergencyCare', publisher: HEALTH_PUBLISHER },
      { id: 'healthNetwork', publisher: HEALTH_PUBLISHER, licence: 'CC BY 4.0' },
      {
        id: 'other',
        publisher:
          'Personería de Bogotá, bogota.gov.co, Caracol Radio, W Radio, Radio Santa Fe, Noticias RCN, Nación Colombia',
      },
    ],
  },
  {
    id: 'geography',
    credits: [
      { id: 'streets', publisher: '© OpenStreetMap contributors', licence: 'ODbL 1.0' },
      { id: 'transit', publisher: 'TransMilenio S.A.', licence: 'CC BY-SA 4.0' },
      {
        id: 'neighborhoods',
        publisher: 'Secretaría Distrital de Planeación',
        licence: 'CC BY 4.0',
      },
      { id: 'localities', publisher: 'Datos Abiertos Bogotá' },
    ],
  },
  {
    id: 'design',
    credits: [
      { id: 'typeface', publisher: 'The Figtree Project Authors', licence: 'SIL OFL 1.1' },
      { id: 'icons', publisher: 'Ionic', licence: 'MIT' },
    ],
  },
] as const;

export function DataCredits(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  return CREDIT_SECTIONS.map((section) => (
    <Section key={section.id} title={t(`sections.${section.id}`)}>
      <ListGroup>
        {section.credits.map((credit) => (
          <ListRow key={credit.id} title={t(`credits.${credit.id}`)} description={credit.publisher}>
            {'licence' in credit && <Tag tone="neutral" label={credit.licence} />}
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  ));
}
