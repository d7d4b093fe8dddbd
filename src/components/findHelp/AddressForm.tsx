import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_ADDRESS_LENGTH } from '../../domain/origin';
import { useStores } from '../../hooks/useAppContext';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Dialog } from '../overlay/Dialog';
import { SearchField } from '../SearchField';

type Props = { address: string; onChangeAddress(address: string): void };

function LocateButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation('findHelp');
  const label = t('origin.locate');
  return useSizeClasses().isNarrow ? (
    <IconButton icon="navigate" variant="tonal" label={label} onPress={onPress} />
  ) : (
    <Chip icon="navigate" label={label} onPress={onPress} />
  );
}

/** The address box, and the button that uses the phone's location instead. */
export function AddressForm({ address, onChangeAddress }: Props): ReactNode {
  const { t } = useTranslation(['findHelp', 'common']);
  const { geo } = useStores();
  const { hasLargeText } = useSizeClasses();
  const [isExplainingPermission, setIsExplainingPermission] = useState(false);
  const hasAddress = address.trim() !== '';

  function changeAddress(text: string): void {
    geo.startAddressEntry();
    onChangeAddress(text);
  }

  function submitAddress(): void {
    if (!hasAddress) return;
    Keyboard.dismiss();
    void geo.searchAddress(address);
  }

  function requestLocation(): void {
    setIsExplainingPermission(false);
    void geo.requestDeviceOrigin();
  }

  async function handleLocatePress(): Promise<void> {
    const permission = await geo.getLocationPermission();
    const showsSystemPrompt = permission === 'undetermined' || permission === 'denied';
    if (showsSystemPrompt) setIsExplainingPermission(true);
    else requestLocation();
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SearchField
          icon="location-outline"
          label={t('origin.addressLabel')}
          placeholder={t(hasLargeText ? 'origin.shortAddressLabel' : 'origin.addressLabel')}
          maxLength={MAX_ADDRESS_LENGTH}
          value={address}
          onChangeText={changeAddress}
          onSubmitEditing={submitAddress}
        />
      </View>
      {hasAddress ? (
        <IconButton
          icon="arrow-forward"
          variant="tonal"
          label={t('origin.submit')}
          onPress={submitAddress}
        />
      ) : (
        <LocateButton onPress={handleLocatePress} />
      )}
      {isExplainingPermission && (
        <Dialog
          icon="navigate-outline"
          title={t('permission.title')}
          message={t('permission.message')}
          actions={[{ label: t('common:actions.continue'), onPress: requestLocation }]}
          dismissLabel={t('common:actions.notNow')}
          onDismiss={() => setIsExplainingPermission(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  field: { flexGrow: 1, flexBasis: 180 },
});
