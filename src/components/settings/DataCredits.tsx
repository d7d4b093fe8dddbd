import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

/** Publishers' names are the same in every language. */
const CREDIT_SECTIONS = [
  {
    id: 'institutions',
    credits: [
      { id: 'women', name: 'Secretaría Distrital de la Mujer' },
      { id: 'family', name: 'Secretaría Distrital de Integración Social' },
      { id: 'security', name: 'Secretaría Distrital de Seguridad, Convivencia y Justicia' },
      { id: 'health', name: 'Secretaría Distrital de Salud' },
      {
        id: 'other',
        name: 'Personería de Bogotá, Caracol Radio, W Radio, Radio Santa Fe, Noticias RCN, Nación Colombia',
      },
    ],
  },
  {
    id: 'geography',
    credits: [
      { id: 'streets', name: '© OpenStreetMap contributors' },
      { id: 'transit', name: 'TransMilenio S.A.' },
      { id: 'areas', name: 'Datos Abiertos Bogotá, Secretaría Distrital de Planeación' },
    ],
  },
  {
    id: 'design',
    credits: [
      { id: 'typeface', name: 'Figtree' },
      { id: 'icons', name: 'Ionicons' },
    ],
  },
] as const;

export function DataCredits(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  return CREDIT_SECTIONS.map((section) => (
    <Section key={section.id} title={t(`sections.${section.id}`)}>
      <ListGroup>
        {section.credits.map(({ id, name }) => (
          <ListRow key={id} title={name} description={t(`credits.${id}`)} />
        ))}
      </ListGroup>
    </Section>
  ));
}
