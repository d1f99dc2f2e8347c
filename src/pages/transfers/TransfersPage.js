import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/useQuery.js';
import { QueryList } from '../../parts/queries/QueryList.js';
import { useWorkplace } from '../../parts/warehouses/useWorkplace.js';
import { WarehousePicker } from '../../parts/warehouses/WarehousePicker.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { transferTag } from './transferTag.js';

const DIRECTIONS = ['incoming', 'outgoing'];

const goodsInBrief = ([first, ...others], t) =>
  others.length > 0
    ? t('common:andMore', { first: first.productName, more: others.length })
    : first.productName;

/** A warehouse's incoming or outgoing transfers. Its params hold both choices. */
export const TransfersPage = ({ navigation, route }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const workplace = useWorkplace();
  const { direction = 'incoming', warehouseId = workplace.warehouseId } = route.params ?? {};
  const query = usePagedQuery('/transfers', warehouseId ? { direction, warehouseId } : {});

  const columns = useMemo(
    () => [
      {
        key: 'place',
        text: ({ fromName, toName }) =>
          direction === 'incoming'
            ? t('transfers.fromNamed', { name: fromName })
            : t('transfers.toNamed', { name: toName }),
        subtext: transfer => goodsInBrief(transfer.lines, t),
      },
      {
        key: 'status',
        align: 'right',
        subtext: transfer => format.date(transfer.sentAt),
        tag: transfer => transferTag(transfer, t),
      },
    ],
    [t, format, direction]
  );

  const open = useCallback(
    transfer => navigation.navigate('Transfer', { transferId: transfer.id }),
    [navigation]
  );

  const header = (
    <>
      {workplace.hasChoice && !workplace.isBound && (
        <WarehousePicker
          value={warehouseId}
          onChange={chosen => navigation.setParams({ warehouseId: chosen })}
        />
      )}
      <SegmentedToggle
        label={t('common:sections.transfers')}
        options={DIRECTIONS.map(value => ({ value, label: t(`transfers.directions.${value}`) }))}
        value={direction}
        onChange={chosen => navigation.setParams({ direction: chosen })}
      />
    </>
  );

  const emptyText = workplace.hasChoice
    ? t(`transfers.none.${direction}`)
    : t('transfers.noOtherWarehouse');
  const start = () => navigation.navigate('NewTransfer', { fromWh: warehouseId });

  return (
    <PageFrame
      header={header}
      footer={
        workplace.hasChoice && (
          <ActionButton icon="plus" label={t('transfers.new')} onPress={start} />
        )
      }
    >
      <QueryList
        query={query}
        columns={columns}
        onPressItem={open}
        empty={{ icon: 'swap-horizontal', text: emptyText }}
      />
    </PageFrame>
  );
};
