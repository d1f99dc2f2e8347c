import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { archivedAmong, namedLike } from '../../parts/records/archivedRecords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SearchField } from '../../widgets/SearchField.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';

const PAGE_OF_TYPE = {
  product: id => ['Product', { productId: id }],
  customer: id => ['Debtor', { customerId: id }],
  supplier: id => ['Supplier', { supplierId: id }],
  account: id => ['AccountHistory', { accountId: id }],
};

const BY_NAME = { key: 'name', descending: false };

/** Archived products, customers, suppliers and accounts. Each opens its own page, where it is restored. */
export const ArchivePage = ({ navigation }) => {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const [type, setType] = useState('product');
  const [query, setQuery] = useState('');
  const archived = useShop(shop => archivedAmong(shop.all(type)), [type]);
  const found = useMemo(() => namedLike(archived, query), [archived, query]);

  const columns = useMemo(
    () => [
      {
        key: 'name',
        text: record => record.name,
        subtext: record => record.barcode ?? format.phone(record.phone),
        sortBy: record => record.name,
      },
    ],
    [format]
  );

  const open = useCallback(
    record => navigation.navigate(...PAGE_OF_TYPE[type](record.id)),
    [navigation, type]
  );

  const header = (
    <>
      <SegmentedToggle
        label={t('archive.title')}
        options={Object.keys(PAGE_OF_TYPE).map(value => ({
          value,
          label: t(`archive.types.${value}`),
        }))}
        value={type}
        onChange={setType}
      />
      <SearchField label={t('common:search')} value={query} onChange={setQuery} />
    </>
  );
  const nothingArchived = {
    icon: 'archive-outline',
    text: t('archive.empty'),
    hint: t('archive.emptyHint'),
  };

  return (
    <PageFrame header={header}>
      <RecordList
        items={found}
        columns={columns}
        initialSort={BY_NAME}
        onPressItem={open}
        empty={archived.length > 0 ? { icon: 'magnify' } : nothingArchived}
      />
    </PageFrame>
  );
};
