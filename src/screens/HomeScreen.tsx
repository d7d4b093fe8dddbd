import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark } from '../components/artwork/BrandMark';
import { OutdatedDirectoryNotice } from '../components/directory/OutdatedDirectoryNotice';
import { HeroCard } from '../components/HeroCard';
import { AlertCard } from '../components/home/AlertCard';
import { EmergencyCallCard } from '../components/home/EmergencyCallCard';
import { FeatureTiles } from '../components/home/FeatureTiles';
import { IconButton } from '../components/IconButton';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { getDayPeriod } from '../domain/dayPeriod';
import { useAppName } from '../hooks/useAppName';
import { useContacts } from '../hooks/useContacts';
import { useCurrentTimeMs } from '../hooks/useCurrentTime';
import { useHomeText } from '../hooks/useHomeText';
import { useSizeClasses } from '../hooks/useSizeClasses';

const GREETING_REFRESH_INTERVAL_MS = 10 * 60_000;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['common', 'home']);
  const translateHomeText = useHomeText();
  const navigation = useNavigation();
  const contactCount = useContacts().length;
  const dayPeriod = getDayPeriod(useCurrentTimeMs(GREETING_REFRESH_INTERVAL_MS));
  const showsGreeting = !useSizeClasses().isShort;

  return (
    <Screen
      title={useAppName()}
      headerLeading={<BrandMark size={36} />}
      headerAction={
        <IconButton
          icon="settings-outline"
          label={t('features.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {showsGreeting && (
        <HeroCard title={t(`home:greeting.${dayPeriod}`)} message={translateHomeText('tagline')} />
      )}
      <EmergencyCallCard />
      <AlertCard contactCount={contactCount} />
      <FeatureTiles contactCount={contactCount} />
      <ListGroup>
        <ListRow
          icon="chatbubbles-outline"
          title={translateHomeText('helplines.title')}
          description={translateHomeText('helplines.description')}
          onPress={() => navigation.navigate('Helplines')}
        />
      </ListGroup>
      <OutdatedDirectoryNotice />
    </Screen>
  );
}
