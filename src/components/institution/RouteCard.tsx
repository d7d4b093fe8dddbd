import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { TravelMode } from '../../domain/route';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { makeStyles } from '../../theme';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { TRAVEL_MODE_ICONS } from './travelModeIcons';

type Props = ComponentProps<typeof ListRow> & { mode: TravelMode; map: ReactNode };

/** A summary row above a map. The loading state shares it, so the layout stays still. */
export function RouteCard({ mode, map, ...rowProps }: Props): ReactNode {
  const styles = useStyles();
  const { isShort } = useSizeClasses();
  return (
    <Card style={styles.card}>
      <ListRow
        {...rowProps}
        leading={<IconBadge tone="gradient" icon={TRAVEL_MODE_ICONS[mode]} />}
      />
      {map && <View style={[styles.map, isShort && styles.shortMap]}>{map}</View>}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 250, overflow: 'hidden', backgroundColor: colors.neutralContainer },
  shortMap: { height: 180 },
}));
