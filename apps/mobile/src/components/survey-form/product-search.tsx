import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SearchField } from '@/ui/search-field';
import { useIsShort } from '@/ui/theme';
import { GUTTER, spacing } from '@/ui/tokens';
import type { FormStore } from './form-store';
import { focusFirstMatch } from './product-navigation';

export function ProductSearch({ form, productCount }: { form: FormStore; productCount: number }) {
  const { t } = useTranslation();
  const isShort = useIsShort();
  const searchText = useStore(form.state, (state) => state.searchText);
  const isEditing = useStore(form.state, (state) => state.activeFieldKey !== null);

  // The keyboard and the search field together would leave room for one row.
  if (isShort && isEditing && searchText === '') return null;
  return (
    <View style={styles.search}>
      <SearchField
        label={t('survey.product.search', { count: productCount })}
        value={searchText}
        onChange={(text) => form.setSearchText(text)}
        onFocus={() => form.setActiveField(null)}
        onSubmit={() => focusFirstMatch(form)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
