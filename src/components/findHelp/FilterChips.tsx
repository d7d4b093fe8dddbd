import {
  memo,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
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
  onChange: FilterSetter;
  /** Follows each selection, because the check mark widens the chip. */
  onSelectedLayout(layout: LayoutRectangle): void;
};

const GroupChip = memo(function GroupChip({
  group,
  isSelected,
  onChange,
  onSelectedLayout,
}: GroupChipProps): ReactNode {
  const { t } = useTranslation('findHelp');
  return (
    <Chip
      label={t(`groups.${group}`)}
      isSelected={isSelected}
      onLayout={(event) => isSelected && onSelectedLayout(event.nativeEvent.layout)}
      onPress={() => onChange((filter) => toggleGroup(filter, group))}
    />
  );
});

type Props = Pick<InstitutionFilter, 'groups' | 'protectionScope'> & { onChange: FilterSetter };

/** One line of chips that scrolls to the screen's edges and centres the selected chip. */
export function FilterChips({ groups, protectionScope, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const reducesMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  // A link's groups come first, so that its selection shows without scrolling.
  const [orderedGroups] = useState(() => [...new Set([...groups, ...HELP_GROUPS])]);

  const [selectedLayout, setSelectedLayout] = useState<LayoutRectangle | null>(null);
  const hasOneSelectedChip = groups.length === 1 && protectionScope === null;
  useEffect(() => {
    if (selectedLayout === null || !hasOneSelectedChip) return;
    const x = Math.max(0, selectedLayout.x + (selectedLayout.width - width) / 2);
    scrollRef.current?.scrollTo({ x, animated: !reducesMotion });
  }, [selectedLayout, hasOneSelectedChip, width, reducesMotion]);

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
          onChange={onChange}
          onSelectedLayout={setSelectedLayout}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
