import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDistance } from '../../domain/distance';
import type { InstitutionEntry } from '../../domain/institutionIndex';
import type { OpeningCalendar } from '../../domain/openingHours';
import { formatInstitutionPhone } from '../../domain/institutionPhone';
import { useStores } from '../../hooks/useAppContext';
import { useLanguage } from '../../hooks/useLanguage';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { AccentBar, Card } from '../Card';
import { IconButton } from '../IconButton';
import { Tag, TagRow } from '../Tag';
import { DialingInstructions } from './DialingInstructions';
import { OpeningTag, PurposeLabel } from './InstitutionTags';

type Props = { entry: InstitutionEntry; calendar: OpeningCalendar };

export const InstitutionCard = memo(function InstitutionCard({
  entry,
  calendar,
}: Props): ReactNode {
  const { t } = useTranslation('findHelp');
  const navigation = useNavigation();
  const language = useLanguage();
  const { call } = useStores();
  const { institution, distanceM } = entry;
  const { id, name, address, locality, phone, openingPeriods } = institution;

  return (
    <View>
      <Card
        onPress={() => navigation.navigate('Institution', { institutionId: id })}
        style={styles.card}
      >
        <AccentBar />
        <View style={styles.content}>
          <View style={[styles.title, phone ? styles.titleBesideButton : null]}>
            <PurposeLabel entry={entry} />
            <AppText variant="bodyStrong">{name}</AppText>
          </View>
          <AppText variant="caption">{[address, locality].filter(Boolean).join(' · ')}</AppText>
          <DialingInstructions institution={institution} />
          <TagRow style={styles.tags}>
            {distanceM !== null && (
              <Tag icon="navigate" label={formatDistance(distanceM, language)} />
            )}
            <OpeningTag periods={openingPeriods} calendar={calendar} />
          </TagRow>
        </View>
      </Card>
      {phone ? (
        <View style={styles.callButton}>
          <IconButton
            icon="call"
            variant="tonal"
            label={t('callName', { name })}
            onPress={() => call.dialPhone(formatInstitutionPhone(phone))}
          />
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 10, padding: spacing.md },
  content: { flex: 1, gap: spacing.xxs },
  title: { gap: spacing.xs },
  titleBesideButton: { paddingRight: sizes.touchTarget },
  tags: { marginTop: 6 },
  callButton: { position: 'absolute', top: 10, right: 10 },
});
