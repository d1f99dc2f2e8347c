import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/useScreens.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';

/** What was sold under the contract, and the way to its sale for those who may see sales. */
export const ContractGoods = ({ lines, saleId }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const { canOpen, openScreen } = useScreens();

  return (
    <DetailSection title={t('contract.goods')}>
      {lines.map((line, index) => (
        <DetailLine
          key={index}
          label={line.name}
          value={format.qty(line.qty, line.unit)}
          note={line.serialCode}
        />
      ))}
      {canOpen('SaleDetail') && (
        <DetailLine
          label={t('contract.openSale')}
          onPress={() => openScreen('SaleDetail', { saleId })}
        />
      )}
    </DetailSection>
  );
};
