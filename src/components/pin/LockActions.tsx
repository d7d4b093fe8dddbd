import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDiscreetMode, useSettings } from '../../hooks/useAppContext';
import { useContacts } from '../../hooks/useContacts';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { EmergencyCallButton } from '../call/EmergencyCallButton';

/** What works without the PIN: the emergency call and, if enabled in Settings, the alert. */
export function LockActions({ onOpenAlert }: { onOpenAlert(): void }): ReactNode {
  const { t } = useTranslation('lock');
  const isDiscreet = useDiscreetMode();
  const isAlertEnabled = useSettings((settings) => settings.alertOnLockScreen);
  const hasContacts = useContacts().length > 0;
  return (
    <View style={styles.row}>
      <View style={styles.call}>
        <EmergencyCallButton />
      </View>
      {isAlertEnabled && hasContacts && (
        <Button
          variant={isDiscreet ? 'tonal' : 'primary'}
          icon="paper-plane"
          label={t(isDiscreet ? 'discreetAlert' : 'alert')}
          onPress={onOpenAlert}
          style={styles.alert}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A long number wraps inside its button; a second row would hide keys on a small phone.
  call: { flexGrow: 1, flexBasis: '57%' },
  alert: { flexGrow: 1 },
});
