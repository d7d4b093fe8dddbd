import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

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

type Props = { question: Question; isCompact: boolean };

const ENTERING_ANIMATION = FadeIn.duration(160);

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

export function QuestionCard({ question, isCompact }: Props): ReactNode {
  const { t } = useTranslation(['assessment', 'questions']);
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  const text = t(`questions:${question.id}.text`);
  useAnnouncement(text);

  return (
    <Animated.View entering={ENTERING_ANIMATION}>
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
        <Sheet title={t('question.why')} onDismiss={() => setIsReasonOpen(false)}>
          <AppText isCentered style={styles.reason}>
            <HelplineText text={t(`questions:${question.id}.reason`)} />
          </AppText>
          <Button label={t('question.understood')} onPress={() => setIsReasonOpen(false)} />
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
