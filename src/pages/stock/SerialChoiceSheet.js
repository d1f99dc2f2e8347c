import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { serialKey } from '../../../domain/codes.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { SearchField } from '../../widgets/SearchField.js';

const BY_CODE = { key: 'code' };

const withCode = (serials, text) => {
  const key = serialKey(text);
  return key
    ? serials.filter(({ codes }) => codes.some(code => serialKey(code).includes(key)))
    : serials;
};

/** Ticks any number of `serials`. Each tap is reported at once, so closing loses nothing. */
export const SerialChoiceSheet = ({ title, serials, value, onChange, onClose }) => {
  const { t } = useTranslation('stock');
  const [query, setQuery] = useState('');
  const shown = useMemo(() => withCode(serials, query), [serials, query]);

  const toggle = useCallback(
    ({ id }) => onChange(value.includes(id) ? value.filter(other => other !== id) : [...value, id]),
    [value, onChange]
  );

  // A keyboard scanner types a code and Enter.
  const takeOnlyMatch = text => {
    const [match, another] = withCode(serials, text);
    if (!match || another || !text) return;
    if (!value.includes(match.id)) toggle(match);
    setQuery('');
  };

  const columns = useMemo(
    () => [
      {
        key: 'code',
        text: serial => serial.code,
        subtext: serial => serial.codes.slice(1).join('\n'),
        sortBy: serial => serial.code,
      },
      {
        key: 'chosen',
        align: 'right',
        tag: ({ id }) =>
          value.includes(id) && { label: t('common:chosen'), tone: 'accent', icon: 'check' },
      },
    ],
    [value, t]
  );

  return (
    <FullSheet
      title={title}
      onClose={onClose}
      header={
        <SearchField
          label={t('serials.code')}
          value={query}
          onChange={setQuery}
          onSubmit={takeOnlyMatch}
        />
      }
      footer={
        <ActionButton label={t('serials.done', { chosen: value.length })} onPress={onClose} />
      }
    >
      <RecordList
        items={shown}
        columns={columns}
        initialSort={BY_CODE}
        onPressItem={toggle}
        empty={query ? { icon: 'magnify' } : { icon: 'barcode', text: t('serials.noneHere') }}
      />
    </FullSheet>
  );
};
