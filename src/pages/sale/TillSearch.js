import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../widgets/ActionButton.js';
import { SearchField } from '../../widgets/SearchField.js';
import { useTillSearch } from './useTillSearch.js';

/** Gives `useTillSearch()`. */
export const SearchContext = createContext(null);

/** Holds what is typed, so that a keystroke draws the field and the results, and not `children`. */
export const TillSearch = ({ shop, scanning, isOpen, setIsOpen, children }) => (
  <SearchContext value={useTillSearch(shop, scanning, isOpen, setIsOpen)}>{children}</SearchContext>
);

/** The field of the `TillSearch` around it. */
export const TillSearchField = () => {
  const { t } = useTranslation('sale');
  const { fieldProps, isOpen, close } = use(SearchContext);

  return (
    <>
      <SearchField label={t('search.label')} style={styles.grow} {...fieldProps} />
      {isOpen && <ActionButton variant="text" label={t('common:cancel')} onPress={close} />}
    </>
  );
};

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
