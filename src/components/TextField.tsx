import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { makeStyles, radii, sizes, spacing, typography, useColors } from '../theme';
import { AppText } from './AppText';
import { Footnote } from './Footnote';
import { PRIVATE_INPUT_PROPS } from './privateInputProps';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  hint?: string;
  error?: string;
  onBlur?(): void;
  ref?: Ref<TextInput>;
};

export function TextField({ label, hint, error, onBlur, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error ?? null);

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" aria-hidden>
        {label}
      </AppText>
      <TextInput
        {...PRIVATE_INPUT_PROPS}
        {...inputProps}
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      {error !== undefined ? (
        <Footnote icon="alert-circle" color="danger">
          {error}
        </Footnote>
      ) : (
        hint !== undefined && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary, outlineWidth: 1, outlineColor: colors.primary },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
