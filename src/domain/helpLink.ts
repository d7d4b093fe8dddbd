import type { Purpose } from './purpose';

/** Who the aggressor is, which decides the authority that can order protection. */
export type ProtectionScope = 'family' | 'non_family';

/** Comisarías de Familia take family cases only (Ley 2126 de 2021, art. 5). */
export const PROTECTION_SCOPE_CATEGORIES: Record<ProtectionScope, readonly string[]> = {
  family: ['comisaria_familia'],
  non_family: ['uri', 'caivas', 'capiv', 'casa_justicia'],
};

/** Where a result or a topic leads in Find Help: a purpose, or protection from one authority. */
export type HelpLink = Purpose | ProtectionScope;

type HelpLinkFilter = { purposes: Purpose[]; protectionScope: ProtectionScope | null };

export function getHelpLinkFilter(link: HelpLink): HelpLinkFilter {
  if (link === 'family') return { purposes: ['protection'], protectionScope: link };
  // Casas de Justicia are tagged `justice` only.
  if (link === 'non_family') return { purposes: ['protection', 'justice'], protectionScope: link };
  return { purposes: [link], protectionScope: null };
}
