import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Section } from '../Section';

export function ServiceList({ services }: { services: string[] }): ReactNode {
  const { t } = useTranslation('institution');
  if (services.length === 0) return null;
  return (
    <Section title={t('services')}>
      <Card>
        {services.map((service, index) => (
          <View key={index} style={styles.row}>
            <Icon name="checkmark-circle-outline" />
            <AppText style={styles.text}>{service}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
