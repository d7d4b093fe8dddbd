import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { isSingleEventQuestion, type Question, type QuestionSubject } from '../../domain/questions';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Sheet } from '../overlay/Sheet';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { HelplineText } from './HelplineText';

const FADE_START_OPACITY = 0.3;
const FADE_CONFIG = { duration: 160 };

const SUBJECT_ICONS: Record<QuestionSubject, IconName> = {
  treatment: 'chatbubble-ellipses-outline',
  money: 'wallet-outline',
  control: 'eye-outline',
  phone: 'phone-portrait-outline',
  threats: 'alert-circle-outline',
  body: 'body-outline',
  feelings: 'heart-outline',
  people: 'people-outline',
  street: 'walk-outline',
  work: 'briefcase-outline',
};

export function QuestionCard({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation(['assessment', 'questions']);
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  const { isShort, hasLargeText } = useSizeClasses();

  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(FADE_START_OPACITY);
    opacity.set(withTiming(1, FADE_CONFIG));
  }, [opacity, question.id]);

  return (
    <Animated.View style={{ opacity }}>
      <Card style={isShort ? styles.shortCard : styles.card}>
        {!hasLargeText && (
          <Tag icon={SUBJECT_ICONS[question.subject]} label={t(`subjects.${question.subject}`)} />
        )}
        <AppText role="heading" variant={isShort ? 'subheading' : 'heading'}>
          {t(`questions:${question.id}.text`)}
        </AppText>
        {isSingleEventQuestion(question) && (
          <AppText variant="captionStrong" color="textBody">
            {t('question.singleEventHint')}
          </AppText>
        )}
        <AppText variant={isShort ? 'caption' : 'body'} color="textBody">
          {t('question.example', { example: t(`questions:${question.id}.example`) })}
        </AppText>
        <Touchable
          aria-label={t('question.why')}
          onPress={() => setIsReasonOpen(true)}
          style={styles.reasonButton}
        >
          <Icon name="information-circle-outline" size={20} />
          <AppText variant="control" color="primary" style={styles.reasonLabel}>
            {t('question.why')}
          </AppText>
        </Touchable>
      </Card>
      {isReasonOpen && (
        <Sheet
          title={t('question.why')}
          footer={
            <Button label={t('question.understood')} onPress={() => setIsReasonOpen(false)} />
          }
          onDismiss={() => setIsReasonOpen(false)}
        >
          <AppText isCentered style={styles.reason}>
            <HelplineText text={t(`questions:${question.id}.reason`)} />
          </AppText>
        </Sheet>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, paddingBottom: spacing.sm },
  shortCard: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
  reasonButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  reasonLabel: { flexShrink: 1 },
  reason: { marginBottom: spacing.sm },
});
