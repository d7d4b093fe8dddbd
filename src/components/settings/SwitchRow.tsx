import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSizeClasses } from '../../hooks/useSizeClasses';
import { makeStyles, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';

type Props = {
  icon: IconName;
  title: string;
  description: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
};

/** The whole row is the switch. Its track is drawn, because a native one would nest two controls. */
export function SwitchRow({ icon, isChecked, onChange, ...rowProps }: Props): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useSizeClasses();
  return (
    <ListRow
      {...rowProps}
      icon={hasLargeText ? undefined : icon}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <View style={styles.thumb}>
            {isChecked && <Icon name="checkmark" size={sizes.iconSmall} />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    width: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineStrong,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
