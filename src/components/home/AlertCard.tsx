import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useHomeText } from '../../hooks/useHomeText';
import { makeStyles } from '../../theme';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

export function AlertCard({ contactCount }: { contactCount: number }): ReactNode {
  const t = useHomeText();
  const navigation = useNavigation();
  return (
    <Card style={useStyles().card}>
      <ListRow
        icon="paper-plane"
        title={t('alertTitle')}
        description={
          contactCount > 0 ? t('alertRecipients', { count: contactCount }) : t('alertEmpty')
        }
        onPress={() => navigation.navigate('Alert')}
      />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden', borderWidth: 1.5, borderColor: colors.primary },
}));
