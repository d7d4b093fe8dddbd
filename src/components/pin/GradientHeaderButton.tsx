import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, radii, spacing } from '../../theme';
import { HeaderPill, type HeaderPillProps } from '../HeaderPill';
import { IconButton } from '../IconButton';

/** A translucent pill for the header of `GradientSheetLayout`. */
export function GradientHeaderButton(props: HeaderPillProps): ReactNode {
  const styles = useStyles();
  return <HeaderPill {...props} color="onBrand" style={[styles.translucent, styles.labelled]} />;
}

export function GradientBackButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().translucent}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        color="onBrand"
        label={t('actions.goBack')}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  translucent: { borderRadius: radii.pill, backgroundColor: colors.ripple },
  labelled: { paddingHorizontal: spacing.lg },
}));
