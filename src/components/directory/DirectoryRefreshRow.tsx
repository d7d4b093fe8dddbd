import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatDate } from '../../domain/bogotaTime';
import { preventWrapping } from '../../domain/lineBreaks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useAppContext';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Spinner } from '../Spinner';
import { Tag } from '../Tag';

const STATUS_TAG_PROPS = {
  refreshing: { tone: 'neutral', icon: 'time-outline' },
  current: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'warning', icon: 'alert-circle' },
} as const;

export function DirectoryRefreshRow(): ReactNode {
  const { t } = useTranslation('directory');
  const directoryStore = useStores().directory;
  const { directory, refreshStatus } = useStore(directoryStore);
  const language = useLanguage();
  const date = directory && preventWrapping(formatDate(directory.updatedAt, language));
  const [wasPressed, setWasPressed] = useState(false);
  useAnnouncement(wasPressed && refreshStatus !== 'idle' ? t(`refresh.${refreshStatus}`) : null);

  function startRefresh(): void {
    setWasPressed(true);
    void directoryStore.refreshDirectory();
  }

  return (
    <ListRow
      icon="cloud-download-outline"
      title={t('refresh.action')}
      description={date && t('refresh.date', { date })}
      trailing={refreshStatus === 'refreshing' ? <Spinner /> : <Icon name="refresh" />}
      onPress={startRefresh}
    >
      {refreshStatus !== 'idle' && (
        <View style={styles.status}>
          <Tag {...STATUS_TAG_PROPS[refreshStatus]} label={t(`refresh.${refreshStatus}`)} />
          {refreshStatus === 'failed' && (
            <AppText variant="caption">{t('refresh.failedHint')}</AppText>
          )}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.xs, marginTop: spacing.xs } });
