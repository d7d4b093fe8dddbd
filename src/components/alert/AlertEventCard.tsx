import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertEvent } from '../../domain/alertEvent';
import { formatDate, formatTime } from '../../domain/bogotaTime';
import { preventWrapping } from '../../domain/lineBreaks';
import { useContacts } from '../../hooks/useContacts';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Tag, TagRow } from '../Tag';
import { STATUS_APPEARANCE } from './statusAppearance';

type Props = { event: AlertEvent };

export const AlertEventCard = memo(function AlertEventCard({ event }: Props): ReactNode {
  const { t } = useTranslation('alert');
  const language = useLanguage();
  const contacts = useContacts();
  const { status, createdAt, contactIds, includedLocation } = event;
  const time = preventWrapping(formatTime(Date.parse(createdAt)));
  const soleRecipient =
    contactIds.length === 1 ? contacts.find(({ id }) => id === contactIds[0]) : undefined;

  return (
    <ListGroup>
      <ListRow
        {...STATUS_APPEARANCE[status]}
        title={t(`status.${status}`)}
        description={`${formatDate(createdAt, language)} · ${time}`}
      >
        <View style={styles.tags}>
          <TagRow>
            <Tag
              tone="neutral"
              label={soleRecipient?.name ?? t('contactCount', { count: contactIds.length })}
            />
            <Tag
              tone="neutral"
              label={t(includedLocation ? 'location.included' : 'location.none')}
            />
          </TagRow>
        </View>
      </ListRow>
    </ListGroup>
  );
});

const styles = StyleSheet.create({ tags: { marginTop: spacing.xs } });
