import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCalendarDate } from '../../domain/bogotaTime';
import type { Helpline } from '../../domain/directory';
import { CITY_EMERGENCY_NUMBER } from '../../domain/settings';
import { buildWhatsappUrl } from '../../domain/whatsappUrl';
import { useDiscreetMode, useServices, useStores } from '../../hooks/useAppContext';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Tag, TagRow } from '../Tag';

type Props = { helpline: Helpline };

export const HelplineCard = memo(function HelplineCard({ helpline }: Props): ReactNode {
  const { t } = useTranslation('directory', { keyPrefix: 'helplines' });
  const { linking } = useServices();
  const { call, toast } = useStores();
  const language = useLanguage();
  const isDiscreet = useDiscreetMode();
  const { name, description, phone, phoneLabel, phoneMenuOption, whatsapp, hours, source } =
    helpline;
  const hasEmergencyColor = phone === CITY_EMERGENCY_NUMBER && !isDiscreet;
  const sourceDate = source?.date && formatCalendarDate(source.date, language);

  function openWhatsapp(whatsappPhone: string): void {
    linking
      .openUrl(buildWhatsappUrl(whatsappPhone))
      .catch(() => toast.showToast(t('whatsappFailed', { phone: whatsappPhone })));
  }

  return (
    <Card>
      <View style={styles.text}>
        <AppText variant="subheading" role="heading">
          {name}
        </AppText>
        <AppText>{description}</AppText>
      </View>
      {hours || phoneMenuOption ? (
        <TagRow>
          {hours ? <Tag tone="neutral" icon="time-outline" label={hours} /> : null}
          {phoneMenuOption ? (
            <Tag icon="keypad" label={t('menuOption', { option: phoneMenuOption })} />
          ) : null}
        </TagRow>
      ) : null}
      <ButtonRow>
        <Button
          variant={hasEmergencyColor ? 'danger' : 'tonal'}
          icon="call"
          label={phoneLabel}
          accessibilityLabel={t('callLabel', { name, phone: phoneLabel })}
          onPress={() => call.dialPhone(phone)}
        />
        {whatsapp ? (
          <Button
            variant="tonal"
            icon="logo-whatsapp"
            label={t('whatsapp')}
            accessibilityLabel={t('whatsappLabel', { name })}
            onPress={() => openWhatsapp(whatsapp)}
          />
        ) : null}
      </ButtonRow>
      {source && (
        <AppText variant="caption">
          {t('source', { source: [source.name, sourceDate].filter(Boolean).join(', ') })}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ text: { gap: spacing.xs } });
