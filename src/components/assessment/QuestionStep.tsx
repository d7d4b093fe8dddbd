import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import type { AnswerValue } from '../../domain/assessment';
import type { Question } from '../../domain/questions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { AnswerOptions } from './AnswerOptions';
import { QuestionCard } from './QuestionCard';
import { QuestionProgress } from './QuestionProgress';

type Props = {
  title: string;
  question: Question;
  questionIndex: number;
  questionCount: number;
  selectedValue: AnswerValue | null;
  onSelect(value: AnswerValue): void;
  onPrevious(): void;
  onNext(): void;
  onLeave(): void;
  onSaveDraft?(): void;
};

export function QuestionStep({
  title,
  question,
  questionIndex,
  questionCount,
  selectedValue,
  onSelect,
  onPrevious,
  onNext,
  onLeave,
  onSaveDraft,
}: Props): ReactNode {
  const { t } = useTranslation(['assessment', 'questions']);
  const scrollRef = useRef<ScrollView>(null);
  const { isCompact, hasLargeText } = useSizeClasses();
  // On a small screen the options join the fixed footer, unless large text would make it too tall.
  const hasOptionsInFooter = isCompact && !hasLargeText;

  const questionNumber = questionIndex + 1;
  const progressText = t('question.progress', { questionNumber, questionCount });
  useAnnouncement(`${progressText}. ${t(`questions:${question.id}.text`)}`);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [questionIndex]);

  const options = (
    <AnswerOptions
      question={question}
      selectedValue={selectedValue}
      isCompact={hasOptionsInFooter}
      onSelect={onSelect}
    />
  );
  const footer = (
    <>
      {hasOptionsInFooter && options}
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          label={t('question.previous')}
          onPress={onPrevious}
          style={styles.previous}
        />
        <Button
          label={t(questionNumber === questionCount ? 'question.finish' : 'question.next')}
          isDisabled={selectedValue === null}
          onPress={onNext}
          style={styles.next}
        />
      </View>
    </>
  );

  return (
    <Screen title={title} onBack={onLeave} scrollRef={scrollRef} footer={footer}>
      <QuestionProgress
        questionNumber={questionNumber}
        questionCount={questionCount}
        onSaveDraft={onSaveDraft}
      />
      <QuestionCard question={question} />
      {!hasOptionsInFooter && options}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  previous: { minWidth: '32%' },
  next: { flex: 1 },
});
