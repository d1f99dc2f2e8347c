import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { amountDue, daysOverdue } from '../../../domain/contracts.js';
import { syncNow } from '../../actions/sync.js';
import { usePendingCommands } from '../../hooks/usePendingCommands.js';
import { useShop } from '../../hooks/useShop.js';
import { useToday } from '../../hooks/useToday.js';
import { CallButton } from '../../parts/customers/CallButton.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { collectionRound } from './collectionRound.js';

const renderCall = ({ customer: { name, phone } }) =>
  phone && <CallButton name={name} phone={phone} />;

/** The overdue contracts, from the phone's copy: whom to call or visit, and what to ask for. */
export const CollectionPage = ({ navigation }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const dispatch = useDispatch();
  const today = useToday();
  const waiting = usePendingCommands('payment');
  const contracts = useShop(shop => collectionRound(shop, waiting, today), [waiting, today]);
  const inReview = useShop(shop => shop.all('paymentInReview'), []);

  // One column: beside an amount and a button, an address would have no room.
  const columns = useMemo(
    () => [
      {
        key: 'visit',
        text: contract => contract.customer.name,
        subtext: contract => contract.customer.address,
        tag: contract => {
          const count = daysOverdue(contract, today);
          const amount = format.money(amountDue(contract, today));
          const label =
            count === 0
              ? t('collection.upToDate')
              : `${amount} · ${t('collection.daysOverdue', { count })}`;
          return inReview.some(({ contractId }) => contractId === contract.id)
            ? { label: `${t('reviews:inReview.tag')} · ${label}`, tone: 'accent' }
            : { label, tone: count === 0 ? 'good' : 'bad' };
        },
      },
    ],
    [t, format, today, inReview]
  );

  const open = useCallback(
    contract =>
      navigation.navigate(daysOverdue(contract, today) > 0 ? 'PaymentEntry' : 'ContractDetail', {
        contractId: contract.id,
      }),
    [navigation, today]
  );

  return (
    <PageFrame>
      <RecordList
        items={contracts}
        columns={columns}
        onPressItem={open}
        renderAction={renderCall}
        onRefresh={() => dispatch(syncNow())}
        empty={{
          icon: 'check-circle-outline',
          text: t('collection.none'),
          hint: t('collection.noneHint'),
        }}
      />
    </PageFrame>
  );
};
