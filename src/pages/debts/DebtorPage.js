import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useShop } from '../../hooks/useShop.js';
import { PaymentForm } from '../../parts/payments/PaymentForm.js';
import { PaymentSheet } from '../../parts/payments/PaymentSheet.js';
import { QueryList } from '../../parts/queries/QueryList.js';
import { MissingRecord } from '../../parts/records/MissingRecord.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { ChoiceChips } from '../../widgets/ChoiceChips.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { DebtorCard } from './DebtorCard.js';
import { NewOpeningsSheet } from './NewOpeningsSheet.js';
import { OpeningSheet } from './OpeningSheet.js';
import { StatementSheet } from './StatementSheet.js';
import { useCustomerHistory } from './useCustomerHistory.js';
import { useEntryWords } from './useEntryWords.js';

const LISTS = [null, 'sale', 'payment', 'return'];

const useEntryColumns = () => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const wordsOf = useEntryWords();
  return useMemo(
    () => [
      {
        key: 'what',
        text: entry => wordsOf(entry).title,
        subtext: entry =>
          [format.dateTime(entry.at), wordsOf(entry).note].filter(Boolean).join('\n'),
      },
      {
        key: 'amount',
        align: 'right',
        text: entry => wordsOf(entry).amount,
        subtext: entry => wordsOf(entry).aside,
        tone: entry => (entry.type === 'payment' && !wordsOf(entry).isVoid ? 'good' : undefined),
        tag: entry => wordsOf(entry).isVoid && { label: t('voided'), tone: 'bad' },
      },
    ],
    [t, format, wordsOf]
  );
};

/** One customer: all that they owe, and their purchases, returns and payments. */
export const DebtorPage = ({ navigation, route }) => {
  const { customerId } = route.params;
  const { t } = useTranslation('debts');
  const isOwner = useSelector(selectIsOwner);
  const customer = useShop(shop => shop.get('customer', customerId), [customerId]);
  const listOf = useCustomerHistory(customerId);
  const columns = useEntryColumns();
  const [shown, setShown] = useState(null);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  if (!customer) return <MissingRecord />;

  const list = listOf(shown);
  const opened = list.items.find(({ id }) => id === sheet?.entryId);

  const openEntry = ({ type, id, record }) => {
    if (type === 'sale') navigation.navigate('SaleDetail', { saleId: id, sale: record });
    else if (type === 'return') navigation.navigate('ReturnDetail', { returnId: id });
    else setSheet({ entryId: id });
  };

  const header = (
    <>
      <DebtorCard customer={customer} onDeleted={navigation.goBack}>
        <ButtonRow>
          <ActionButton
            variant="outlined"
            label={t('statement')}
            onPress={() => setSheet('statement')}
          />
          {isOwner && !customer.deleted && (
            <ActionButton
              variant="outlined"
              label={t('old.kinds.debt')}
              onPress={() => setSheet('openings')}
            />
          )}
        </ButtonRow>
      </DebtorCard>
      <ChoiceChips
        scroll
        label={t('money:debts.history')}
        options={LISTS.map(value => ({ value, label: t(`lists.${value ?? 'all'}`) }))}
        value={shown}
        onChange={setShown}
      />
    </>
  );
  const footer = customer.creditBalance > 0 && (
    <ActionButton
      icon="cash-plus"
      label={t('money:debts.accept')}
      onPress={() => setSheet('repayment')}
    />
  );

  return (
    <>
      <PageFrame footer={footer}>
        <QueryList
          query={list}
          columns={columns}
          header={header}
          onPressItem={openEntry}
          staleText={list.isOffline ? t('offline') : null}
          empty={{ text: t('noEntries') }}
        />
      </PageFrame>
      {sheet === 'repayment' && (
        <FullSheet title={t('money:debts.accept')} onClose={close}>
          <PaymentForm kind="debt" refId={customerId} onDone={close} />
        </FullSheet>
      )}
      {sheet === 'statement' && (
        <StatementSheet customer={customer} entries={listOf().items} onClose={close} />
      )}
      {sheet === 'openings' && <NewOpeningsSheet firstCustomerId={customerId} onClose={close} />}
      {opened?.type === 'payment' && <PaymentSheet payment={opened.record} onClose={close} />}
      {opened?.type === 'opening' && <OpeningSheet opening={opened.record} onClose={close} />}
    </>
  );
};
