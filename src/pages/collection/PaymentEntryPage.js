import { useShop } from '../../hooks/useShop.js';
import { CustomerContacts } from '../../parts/customers/CustomerContacts.js';
import { PaymentForm } from '../../parts/payments/PaymentForm.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { useContractWords } from '../contracts/useContractWords.js';

/** A payment taken on the spot. It leads to the contract, where the customer sees it counted. */
export const PaymentEntryPage = ({ navigation, route }) => {
  const { contractId } = route.params;
  const words = useContractWords();
  const contract = useShop(shop => shop.get('contract', contractId), [contractId]);

  // Replaced, so that going back never lands on a form that still holds the amount.
  const showContract = () => navigation.replace('ContractDetail', { contractId });

  return (
    <PaymentForm
      kind="contract"
      refId={contractId}
      onDone={showContract}
      below={
        contract && (
          <DetailSection>
            <DetailLine label={words.title(contract)} onPress={showContract} />
            <CustomerContacts customer={contract.customer} />
          </DetailSection>
        )
      }
    />
  );
};
