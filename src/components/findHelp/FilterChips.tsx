import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HELP_GROUPS, toggleGroup, type InstitutionFilter } from '../../domain/institutionFilter';
import { Chip, ChipScroller } from '../Chip';

type Props = { filter: InstitutionFilter; onChange(filter: InstitutionFilter): void };

export function FilterChips({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation(['findHelp', 'common']);
  // A link's groups come first, so that its selection shows without scrolling.
  const [orderedGroups] = useState(() => [...new Set([...filter.groups, ...HELP_GROUPS])]);
  const scopeLabel =
    filter.protectionScope && t(`common:helpLinks.${filter.protectionScope}.title`);

  return (
    <ChipScroller>
      {scopeLabel && (
        <Chip
          isSelected
          label={scopeLabel}
          trailingIcon="close"
          onPress={() => onChange({ ...filter, protectionScope: null })}
        />
      )}
      {orderedGroups.map((group) => (
        <Chip
          key={group}
          label={t(`groups.${group}`)}
          isSelected={filter.groups.includes(group)}
          onPress={() => onChange(toggleGroup(filter, group))}
        />
      ))}
    </ChipScroller>
  );
}
