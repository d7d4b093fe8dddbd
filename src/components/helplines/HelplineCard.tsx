import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatContactPhone } from '../../domain/contactPhone';
import type { Helpline } from '../../domain/directory';
import { preventTimeWrapping, preventWrapping } from '../../domain/lineBreaks';
import { CITY_EMERGENCY_NUMBER } from '../../domain/settings';
import { buildWhatsappUrl } from '../../domain/whatsappUrl';
import { useDiscreetMode, useServices, useStores } from '../../hooks/useAppContext';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Tag } from '../Tag';

type Props = { helpline: Helpline };

const HELPLINE_ICONS = new Map<string, IconName>([
  ['linea-123', 'flash-outline'],
  ['linea-purpura', 'chatbubbles-outline'],
  ['una-llamada-de-vida', 'shield-checkmark-outline'],
  ['linea-122', 'megaphone-outline'],
  ['linea-106', 'heart-outline'],
  ['linea-141', 'balloon-outline'],
  ['linea-195', 'information-circle-outline'],
  ['linea-155', 'map-outline'],
  ['secretaria-mujer', 'business-outline'],
]);

export const HelplineCard = memo(function HelplineCard({ helpline }: Props): ReactNode {
  const { t } = useTranslation(['directory', 'common']);
  const { linking } = useServices();
  const { call, toast } = useStores();
  const isDiscreet = useDiscreetMode();
  const { hasLargeText } = useSizeClasses();
  const { id, name, description, phone, phoneLabel, phoneMenuOption, whatsapp, hours } = helpline;
  const hasEmergencyColor = phone === CITY_EMERGENCY_NUMBER && !isDiscreet;

  function openWhatsapp(whatsappPhone: string): void {
    linking
      .openUrl(buildWhatsappUrl(whatsappPhone))
      .catch(() =>
        toast.showToast(
          t('helplines.whatsappFailed', { phone: formatContactPhone(whatsappPhone) }),
        ),
      );
  }

  return (
    <Card>
      <View style={styles.header}>
        <IconBadge
          icon={HELPLINE_ICONS.get(id) ?? 'call-outline'}
          tone={hasEmergencyColor ? 'danger' : 'gradient'}
        />
        <View style={styles.title}>
          <AppText variant="subheading" role="heading">
            {name}
          </AppText>
          {hours ? <AppText variant="caption">{preventTimeWrapping(hours)}</AppText> : null}
        </View>
      </View>
      <AppText>{description}</AppText>
      {phoneMenuOption ? (
        <Tag icon="keypad" label={t('helplines.menuOption', { option: phoneMenuOption })} />
      ) : null}
      <View style={styles.actions}>
        <Button
          variant={hasEmergencyColor ? 'danger' : 'outlined'}
          icon={hasLargeText ? undefined : 'call'}
          label={t('common:call.callNumber', { phone: preventWrapping(phoneLabel) })}
          accessibilityHint={name}
          onPress={() => call.dialPhone(phoneLabel)}
          style={styles.button}
        />
        {whatsapp ? (
          <Button
            variant="tonal"
            icon={hasLargeText ? undefined : 'logo-whatsapp'}
            label={t('helplines.whatsapp')}
            accessibilityLabel={`${t('helplines.whatsapp')}: ${name}`}
            onPress={() => openWhatsapp(whatsapp)}
            style={styles.button}
          />
        ) : null}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, gap: spacing.xxs },
  actions: { gap: spacing.sm },
  button: { paddingHorizontal: spacing.sm },
});
