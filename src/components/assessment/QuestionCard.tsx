import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { isSingleEventQuestion, type Question, type QuestionSubject } from '../../domain/questions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Sheet } from '../overlay/Sheet';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { HelplineText } from './HelplineText';

/** Below this height, the longest question needs smaller type to fit above its options. */
const MIN_HEIGHT_FOR_FULL_CARD = 660;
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
  const isCompact = useSafeAreaFrame().height < MIN_HEIGHT_FOR_FULL_CARD;
  const text = t(`questions:${question.id}.text`);
  useAnnouncement(text);

  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(FADE_START_OPACITY);
    opacity.set(withTiming(1, FADE_CONFIG));
  }, [opacity, question.id]);

  return (
    <Animated.View style={{ opacity }}>
      <Card style={isCompact ? styles.compactCard : styles.card}>
        {!isCompact && (
          <Tag icon={SUBJECT_ICONS[question.subject]} label={t(`subjects.${question.subject}`)} />
        )}
        <AppText role="heading" variant={isCompact ? 'subheading' : 'heading'}>
          {text}
        </AppText>
        {isSingleEventQuestion(question) && (
          <AppText variant="captionStrong" color="textBody">
            {t('question.singleEventHint')}
          </AppText>
        )}
        <AppText variant={isCompact ? 'caption' : 'body'} color="textBody">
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
  compactCard: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
  reasonButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    borderRadius: radii.tile,
  },
  reasonLabel: { flexShrink: 1 },
  reason: { marginBottom: spacing.sm },
});
