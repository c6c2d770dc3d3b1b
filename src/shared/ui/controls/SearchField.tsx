import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextInput } from './TextInput';
import { Touchable } from './Touchable';
import { createStyles, radius, size, spacing } from '../../theme';
import { Icon } from '../content/Icon';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

/** A search box, placed inside a `Header`. */
export function SearchField({ value, placeholder, autoFocus, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChange}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clear')}
          style={styles.clearButton}
          onPress={() => onChange('')}
        >
          <Icon name="close-circle" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.field,
  },
  input: { flex: 1, minHeight: size.touchTarget },
  clearButton: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
