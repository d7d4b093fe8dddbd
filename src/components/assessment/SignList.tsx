import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DetectedSign } from '../../domain/assessment';
import { isSignId, SIGNS } from '../../domain/signs';
import { radii, spacing, useColors } from '../../theme';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Tag, TagRow } from '../Tag';

type Props = { signs: readonly DetectedSign[]; newSigns: readonly DetectedSign[] };

/** A longer list starts collapsed, so that the next steps stay near. Urgent signs always show. */
const COLLAPSED_SIGN_COUNT = 4;

function SignRow({ sign, isNew }: { sign: DetectedSign; isNew: boolean }): ReactNode {
  const { t } = useTranslation('result');
  const navigation = useNavigation();
  const backgroundColor = useColors()[sign.isUrgent ? 'danger' : 'primary'];
  const marker = <View style={[styles.marker, { backgroundColor }]} />;
  if (!isSignId(sign.id)) return <ListRow leading={marker} title={t('signList.unknown')} />;

  const { type, topicId } = SIGNS[sign.id];
  return (
    <ListRow
      leading={marker}
      title={t(`signs.${sign.id}.label`)}
      description={t(`signs.${sign.id}.meaning`)}
      onPress={() => navigation.navigate('RightsTopic', { topicId })}
    >
      <View style={styles.tags}>
        <TagRow>
          {sign.isUrgent && <Tag tone="danger" icon="warning" label={t('signList.urgent')} />}
          <Tag label={t(`signTypes.${type}`)} />
          {sign.isUncertain && <Tag tone="neutral" label={t('signList.uncertain')} />}
          {isNew && <Tag tone="warning" label={t('signList.new')} />}
        </TagRow>
      </View>
    </ListRow>
  );
}

export function SignList({ signs, newSigns }: Props): ReactNode {
  const { t } = useTranslation('result');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSigns = signs.filter(
    (sign, index) => isExpanded || sign.isUrgent || index < COLLAPSED_SIGN_COUNT,
  );
  return (
    <ListGroup>
      {visibleSigns.map((sign) => (
        <SignRow key={sign.id} sign={sign} isNew={newSigns.includes(sign)} />
      ))}
      {visibleSigns.length < signs.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('signList.showAll', { signCount: signs.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  marker: { width: spacing.xs, alignSelf: 'stretch', borderRadius: radii.pill },
  tags: { marginTop: spacing.xs },
});
