import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../theme';

export function LoadingIndicator(): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} style={styles.indicator} />;
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xxxl } });
