import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStores } from '../../hooks/useAppContext';
import { useHelplinePhone } from '../../hooks/useHelplinePhone';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { HelplineText } from './HelplineText';

export function PurpleLineCard(): ReactNode {
  const { t } = useTranslation('result');
  const { call } = useStores();
  const phone = useHelplinePhone('linea-purpura');
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon="headset-outline" tone="gradient" />
        <AppText role="heading" variant="subheading" style={styles.title}>
          {t('purpleLine.title')}
        </AppText>
      </View>
      <AppText>
        <HelplineText text={t('purpleLine.message')} />
      </AppText>
      <Button
        variant="tonal"
        icon="call"
        label={t('purpleLine.call')}
        onPress={() => call.dialPhone(phone)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
