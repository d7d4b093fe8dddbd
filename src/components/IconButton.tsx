import type { ReactNode } from 'react';

import { makeStyles, radii, sizes, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'tonal' | 'plain';
  color?: ColorName;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={color ?? (variant === 'tonal' ? 'primary' : 'text')} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  tonal: { backgroundColor: colors.primaryContainer },
  plain: {},
}));
