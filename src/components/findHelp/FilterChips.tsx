import { memo, useRef, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import {
  HELP_GROUPS,
  toggleGroup,
  type HelpGroup,
  type InstitutionFilter,
} from '../../domain/institutionFilter';
import { spacing } from '../../theme';
import { Chip } from '../Chip';

export type FilterSetter = Dispatch<SetStateAction<InstitutionFilter>>;

type GroupChipProps = {
  group: HelpGroup;
  isSelected: boolean;
  onToggle(group: HelpGroup, centerX: number): void;
};

const GroupChip = memo(function GroupChip({
  group,
  isSelected,
  onToggle,
}: GroupChipProps): ReactNode {
  const { t } = useTranslation('findHelp');
  const centerXRef = useRef(0);
  return (
    <Chip
      label={t(`groups.${group}`)}
      isSelected={isSelected}
      onLayout={({ nativeEvent: { layout } }) => (centerXRef.current = layout.x + layout.width / 2)}
      onPress={() => onToggle(group, centerXRef.current)}
    />
  );
});

type Props = Pick<InstitutionFilter, 'groups' | 'protectionScope'> & { onChange: FilterSetter };

/** One line of chips that scrolls to the screen's edges and centres the pressed chip. */
export function FilterChips({ groups, protectionScope, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const reducesMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  // A link's groups come first, so that its selection shows without scrolling.
  const [orderedGroups] = useState(() => [...new Set([...groups, ...HELP_GROUPS])]);

  function handleToggle(group: HelpGroup, centerX: number): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2), animated: !reducesMotion });
    onChange((filter) => toggleGroup(filter, group));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {protectionScope && (
        <View style={{ maxWidth: width - 2 * spacing.lg }}>
          <Chip
            isSelected
            label={t(`helpLinks.${protectionScope}.title`)}
            trailingIcon="close"
            onPress={() => onChange((filter) => ({ ...filter, protectionScope: null }))}
          />
        </View>
      )}
      {orderedGroups.map((group) => (
        <GroupChip
          key={group}
          group={group}
          isSelected={groups.includes(group)}
          onToggle={handleToggle}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
