import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatDate } from '../../domain/bogotaTime';
import { preventWrapping } from '../../domain/lineBreaks';
import { useDiscreetMode, useStores } from '../../hooks/useAppContext';
import { useLanguage } from '../../hooks/useLanguage';
import { radii, sizes, toneColors, useColors } from '../../theme';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';

/** Renders nothing unless the last refresh failed. */
export const OutdatedDirectoryNotice = memo(function OutdatedDirectoryNotice(): ReactNode {
  const { t } = useTranslation('directory');
  const { directory: directoryStore, toast } = useStores();
  const { directory, refreshStatus, isOutdated } = useStore(directoryStore);
  const language = useLanguage();
  const colors = useColors();
  const tone = useDiscreetMode() ? 'neutral' : 'warning';
  if (directory === null || !isOutdated) return null;

  async function retryRefresh(): Promise<void> {
    await directoryStore.refreshDirectory();
    const hasFailed = directoryStore.getState().isOutdated;
    toast.showToast(t(hasFailed ? 'refresh.failedMessage' : 'refresh.currentMessage'));
  }

  const { foreground, container } = toneColors[tone];
  const date = preventWrapping(formatDate(directory.updatedAt, language));
  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <View style={styles.notice}>
        <Notice tone={tone} icon="cloud-offline-outline" message={t('outdated', { date })} />
      </View>
      {refreshStatus === 'refreshing' ? (
        <Spinner color={foreground} label={t('refresh.refreshing')} style={styles.indicator} />
      ) : (
        <IconButton
          icon="refresh"
          variant="plain"
          color={foreground}
          label={t('refresh.action')}
          onPress={() => void retryRefresh()}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  notice: { flex: 1 },
  indicator: { width: sizes.touchTarget, height: sizes.touchTarget },
});
