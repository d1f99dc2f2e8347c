import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { SearchField } from '../../widgets/SearchField.js';
import { withCode } from './withCode.js';

const BY_CODE = { key: 'code' };

/** Ticks any number of `serials`. Each tap is reported at once, as a change to the ids. */
export const SerialChoiceSheet = ({ title, serials, value, onChange, onClose }) => {
  const { t } = useTranslation('stock');
  // `isUsed` once a row was tapped: the text was then a search, and not a code to be ticked.
  const [{ query, isUsed }, setSearch] = useState({ query: '' });
  const [refusal, setRefusal] = useState(null);
  const shown = useMemo(() => withCode(serials, query), [serials, query]);

  const toggle = useCallback(
    ({ id }) => {
      onChange(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));
      setSearch(search => ({ ...search, isUsed: true }));
      setRefusal(null);
    },
    [onChange]
  );

  /** Ticks the one unit that has this code, or says why not. A keyboard scanner ends with Enter. */
  const take = text => {
    const code = text.trim();
    if (!code) return true;
    const [match, another] = withCode(serials, code);
    const problem = (!match && 'notListed') || (another && 'several');
    if (!problem) onChange(ids => (ids.includes(match.id) ? ids : [...ids, match.id]));
    setRefusal(problem ? t(`shelves:choice.${problem}`, { code }) : null);
    setSearch(another ? { query: text, isUsed: true } : { query: '' });
    return !problem;
  };

  const finish = () => (isUsed || take(query)) && onClose();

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
      onClose={finish}
      header={
        <>
          <SearchField
            label={t('serials.code')}
            value={query}
            onChange={text => setSearch({ query: text })}
            onSubmit={take}
          />
          {refusal ? <NoticeBanner tone="bad" text={refusal} /> : null}
        </>
      }
      footer={<ActionButton label={t('serials.done', { chosen: value.length })} onPress={finish} />}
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
