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

  return (
    <DetailSection
      title={contract.customer.name}
      aside={<StatusTag {...words.statusTag(contract)} />}
    >
      <CustomerContacts customer={contract.customer} />
      <DetailLine label={t('contract.startDate')} value={format.day(contract.startDate)} />
      <DetailLine label={t('common:total')} value={format.money(contract.total)} />
      <DetailLine label={t('contract.downPayment')} value={format.money(contract.downPayment)} />
      {contract.returned > 0 && (
        <DetailLine label={t('returns:returnedGoods')} value={format.money(contract.returned)} />
      )}
      <DetailLine label={t('leftToPay')} value={format.money(contractRemaining(contract))} strong />
    </DetailSection>
  );
};
