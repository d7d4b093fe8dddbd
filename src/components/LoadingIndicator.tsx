import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Spinner } from './Spinner';

export function LoadingIndicator(): ReactNode {
  const { t } = useTranslation();
  return <Spinner size="large" label={t('loading')} style={styles.indicator} />;
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xxxl } });
