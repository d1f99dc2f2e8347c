import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchKey } from '../../../domain/searchKey.js';
import { ActionButton } from '../ActionButton.js';
import { FullSheet } from '../FullSheet.js';
import { RecordList } from '../list/RecordList.js';
import { SearchField } from '../SearchField.js';

const MOST_WITHOUT_SEARCH = 7;

const keyOfOption = option => String(option.value);

const filterOptions = (options, query) => {
  const words = searchKey(query).split(' ').filter(Boolean);
  if (words.length === 0) return options;
  return options.filter(({ label, note }) => {
    const key = searchKey(`${label} ${note ?? ''}`);
    return words.every(word => key.includes(word));
  });
};

/** A sheet of `{ value, label, note?, aside? }` options, searchable if long. `onPick` gets the option. */
export const PickerSheet = ({ title, options, value, onPick, onClose, empty, action }) => {
  const { t } = useTranslation('common');
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MOST_WITHOUT_SEARCH;

  const shown = useMemo(() => filterOptions(options, query), [options, query]);

  const columns = useMemo(
    () => [
      { key: 'label', text: option => option.label, subtext: option => option.note },
      {
        key: 'aside',
        align: 'right',
        text: option => option.aside,
        tag: option =>
          option.value === value && { label: t('chosen'), tone: 'accent', icon: 'check' },
      },
    ],
    [value, t]
  );

  return (
    <FullSheet
      title={title}
      onClose={onClose}
      header={isSearchable && <SearchField label={t('search')} value={query} onChange={setQuery} />}
      footer={action && <ActionButton variant="outlined" icon="plus" {...action} />}
    >
      <RecordList
        items={shown}
        columns={columns}
        keyOf={keyOfOption}
        onPressItem={onPick}
        empty={query ? { icon: 'magnify' } : empty}
      />
    </FullSheet>
  );
};
