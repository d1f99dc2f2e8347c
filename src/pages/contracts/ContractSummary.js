import { useTranslation } from 'react-i18next';

import { contractRemaining } from '../../../domain/contracts.js';
import { CustomerContacts } from '../../parts/customers/CustomerContacts.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { StatusTag } from '../../widgets/StatusTag.js';
import { useContractWords } from './useContractWords.js';

/** Who owes, and the contract's terms. */
export const ContractSummary = ({ contract }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const words = useContractWords();
  const { total, downPayment, paid, returned } = contract;
  const remaining = contractRemaining(contract);

  return (
    <DetailSection
      title={contract.customer.name}
      aside={<StatusTag {...words.statusTag(contract)} />}
    >
      <CustomerContacts customer={contract.customer} />
      <DetailLine label={t('contract.startDate')} value={format.day(contract.startDate)} />
      <DetailLine label={t('common:total')} value={format.money(total)} />
      <DetailLine label={t('contract.downPayment')} value={format.money(downPayment)} />
      {paid > 0 && <DetailLine label={t('contract.paidSince')} value={format.money(paid)} />}
      {returned > 0 && (
        <DetailLine label={t('returns:returnedGoods')} value={format.money(returned)} />
      )}
      <DetailLine label={t('leftToPay')} value={format.money(remaining)} strong />
    </DetailSection>
  );
};
