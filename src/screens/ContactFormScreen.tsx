import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function ContactFormScreen(): ReactNode {
  return <Screen title="ContactForm">{null}</Screen>;
}
