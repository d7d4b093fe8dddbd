import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ANSWER_VALUES, type AnswerValue } from '../../domain/assessment';
import { isCriticalQuestion, type Question } from '../../domain/questions';
import { spacing } from '../../theme';
import { RadioCard } from '../RadioCard';
import { SegmentedControl } from '../SegmentedControl';

type Props = {
  question: Question;
  selectedValue: AnswerValue | null;
  /** One row instead of three. */
  isCompact: boolean;
  onSelect(value: AnswerValue): void;
};

export function AnswerOptions({ question, selectedValue, isCompact, onSelect }: Props): ReactNode {
  const { t } = useTranslation(['assessment', 'questions']);
  const groupLabel = t(`questions:${question.id}.text`);

  function getLabel(value: AnswerValue): string {
    const isUnsure = value === 'sometimes' && isCriticalQuestion(question);
    return t(`answers.${isUnsure ? 'unsure' : value}`);
  }

  if (isCompact) {
    return (
      <SegmentedControl
        label={groupLabel}
        options={ANSWER_VALUES.map((value) => ({
          value,
          label: getLabel(value),
          icon: value === selectedValue ? 'checkmark-circle' : 'ellipse-outline',
        }))}
        value={selectedValue}
        onChange={onSelect}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={groupLabel} style={styles.group}>
      {ANSWER_VALUES.map((value) => (
        <RadioCard
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: 'auto', marginBottom: -spacing.lg },
});
