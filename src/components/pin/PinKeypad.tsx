import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useSizeClasses } from '../../hooks/useSizeClasses';
import { makeStyles, MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const KEY_HEIGHT_RATIO = 0.076;
const MAX_KEY_HEIGHT = 64;

type DigitKeyProps = { digit: string; isDisabled: boolean; onDigit(digit: string): void };

const DigitKey = memo(function DigitKey({ digit, isDisabled, onDigit }: DigitKeyProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <AppText variant="title" color="primary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {digit}
      </AppText>
    </Touchable>
  );
});

type Props = {
  isDisabled: boolean;
  canConfirm: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onConfirm(): void;
};

/** Drawn by the app, because a system keyboard may learn or log what is typed. */
export function PinKeypad({
  isDisabled,
  canConfirm,
  onDigit,
  onDelete,
  onConfirm,
}: Props): ReactNode {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const gap = useSizeClasses().isCompact ? spacing.sm : spacing.md;
  const keyHeight = Math.min(useSafeAreaFrame().height * KEY_HEIGHT_RATIO, MAX_KEY_HEIGHT);
  const rowStyle = [styles.row, { gap, minHeight: Math.max(keyHeight, sizes.touchTarget) }];

  function renderDigitKey(digit: string): ReactNode {
    return <DigitKey key={digit} digit={digit} isDisabled={isDisabled} onDigit={onDigit} />;
  }

  return (
    <View testID="chrome" style={[{ gap }, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <Touchable
          aria-label={t('keypad.deleteDigit')}
          disabled={isDisabled}
          onPress={() => onDelete()}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={sizes.iconLarge} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('keypad.confirm')}
          disabled={!canConfirm}
          onPress={() => onConfirm()}
          style={[styles.key, canConfirm ? styles.confirmKey : styles.disabledConfirmKey]}
        >
          <Icon
            name="arrow-forward"
            size={sizes.iconLarge}
            color={canConfirm ? 'onPrimary' : 'outlineStrong'}
          />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  disabled: { opacity: 0.4 },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  digitKey: { borderColor: colors.outline, backgroundColor: colors.background },
  confirmKey: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabledConfirmKey: {
    borderColor: colors.neutralContainer,
    backgroundColor: colors.neutralContainer,
  },
}));
