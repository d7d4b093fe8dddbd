import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertStatus } from '../../domain/alertEvent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Footnote } from '../Footnote';
import { IconBadge } from '../IconBadge';
import { STATUS_APPEARANCE } from './statusAppearance';

type Props = { status: AlertStatus; description: string; isBusy: boolean; onSendAgain(): void };

export function OutcomeCard({ status, description, isBusy, onSendAgain }: Props): ReactNode {
  const { t } = useTranslation('alert');
  const title = t(`status.${status}`);
  useAnnouncement(`${title}. ${description}`);
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge {...STATUS_APPEARANCE[status]} />
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText>{description}</AppText>
      <Footnote icon="cellular-outline">{t('creditNote')}</Footnote>
      <Button
        variant={status === 'failed' || status === 'cancelled' ? 'primary' : 'tonal'}
        icon="paper-plane"
        label={t('outcome.sendAgain')}
        isBusy={isBusy}
        onPress={onSendAgain}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
