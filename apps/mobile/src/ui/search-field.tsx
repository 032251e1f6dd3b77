import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './stack';
import { BareInput } from './text-field';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
  onSubmit?: () => void;
}

export function SearchField({ label, value, onChange, onFocus, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.box, { backgroundColor: colors.surface }]}>
      <Icon source={Search} color="textSecondary" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        onSubmitEditing={onSubmit}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.lg, borderRadius: radii.control },
  input: { marginRight: spacing.sm },
});
