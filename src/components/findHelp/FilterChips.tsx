import { memo, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import {
  HELP_GROUPS,
  toggleGroup,
  type HelpGroup,
  type InstitutionFilter,
} from '../../domain/institutionFilter';
import { Chip, ChipScroller } from '../Chip';

export type FilterSetter = Dispatch<SetStateAction<InstitutionFilter>>;

type GroupChipProps = { group: HelpGroup; isSelected: boolean; onChange: FilterSetter };

const GroupChip = memo(function GroupChip({
  group,
  isSelected,
  onChange,
}: GroupChipProps): ReactNode {
  const { t } = useTranslation('findHelp');
  return (
    <Chip
      label={t(`groups.${group}`)}
      isSelected={isSelected}
      onPress={() => onChange((filter) => toggleGroup(filter, group))}
    />
  );
});

type Props = Pick<InstitutionFilter, 'groups' | 'protectionScope'> & { onChange: FilterSetter };

export const FilterChips = memo(function FilterChips({
  groups,
  protectionScope,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  // A link's groups come first, so that its selection shows without scrolling.
  const [orderedGroups] = useState(() => [...new Set([...groups, ...HELP_GROUPS])]);

  return (
    <ChipScroller>
      {protectionScope && (
        <Chip
          isSelected
          label={t(`helpLinks.${protectionScope}.title`)}
          trailingIcon="close"
          onPress={() => onChange((filter) => ({ ...filter, protectionScope: null }))}
        />
      )}
      {orderedGroups.map((group) => (
        <GroupChip
          key={group}
          group={group}
          isSelected={groups.includes(group)}
          onChange={onChange}
        />
      ))}
    </ChipScroller>
  );
});
