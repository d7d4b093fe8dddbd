import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_SEARCH_QUERY_LENGTH } from '../domain/searchText';
import { makeStyles, radii, sizes, spacing, typography, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { PRIVATE_INPUT_PROPS } from './privateInputProps';

type Props = Pick<TextInputProps, 'placeholder' | 'maxLength' | 'autoFocus' | 'onSubmitEditing'> & {
  label: string;
  value: string;
  onChangeText(value: string): void;
  icon?: IconName;
};

export function SearchField({ label, icon = 'search-outline', ...inputProps }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name={icon} size={20} color="textMuted" />
      <TextInput
        {...PRIVATE_INPUT_PROPS}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        {...inputProps}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        enterKeyHint="search"
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="textMuted"
          label={t('actions.clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
