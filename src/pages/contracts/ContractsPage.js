import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { contractRemaining } from '../../../domain/contracts.js';
import { usePacedText } from '../../hooks/usePacedText.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ChoiceChips } from '../../widgets/ChoiceChips.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SearchField } from '../../widgets/SearchField.js';
import { useContractList } from './useContractList.js';
import { useContractWords } from './useContractWords.js';

const SEARCH_INTERVAL_MS = 300;
const STATUS_CHOICES = ['active', 'overdue', 'closed', 'cancelled'];

/** The installment contracts, by search and status. */
export const ContractsPage = ({ navigation }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const words = useContractWords();
  const { openScreen } = useScreens();
  const { text, query, type } = usePacedText(SEARCH_INTERVAL_MS);
  const [status, setStatus] = useState(null);
  const list = useContractList(query, status);

  const columns = useMemo(
    () => [
      {
        key: 'customer',
        title: t('common:customer'),
        text: contract => contract.customer.name,
        subtext: words.title,
      },
      {
        key: 'remaining',
        title: t('leftToPay'),
        align: 'right',
        text: contract => format.money(contractRemaining(contract)),
        tag: words.statusTag,
      },
    ],
    [t, format, words]
  );

  const open = useCallback(
    contract => navigation.navigate('ContractDetail', { contractId: contract.id }),
    [navigation]
  );

  const statuses = STATUS_CHOICES.map(value => ({ value, label: t(`status.${value}`) }));
  const header = (
    <>
      <SearchField label={t('contract.search')} value={text} onChange={type} />
      <ChoiceChips
        scroll
        label={t('contract.status')}
        options={[{ value: null, label: t('contract.all') }, ...statuses]}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  const footer = (
    <ActionButton
      icon="plus"
      label={t('contract.new')}
      onPress={() => openScreen('Sale', { payType: 'installment' })}
    />
  );
  const noneYet = {
    icon: 'file-document-outline',
    text: t('contract.none'),
    hint: t('contract.noneHint'),
  };

  return (
    <PageFrame header={header} footer={footer}>
      <RecordList
        {...list}
        columns={columns}
        onPressItem={open}
        empty={query || status ? { icon: 'magnify' } : noneYet}
      />
    </PageFrame>
  );
};
