import { useTranslation } from 'react-i18next';

import { isReturnable } from '../../../domain/returns.js';
import { QueryView } from '../../parts/queries/QueryView.js';
import { useSale } from '../../parts/sales/useSale.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { ReturnForm } from './ReturnForm.js';

/** Takes back some or all of a sale. It may start from a scanned `serialId`, or what the owner was `asked`. */
export const ReturnPage = ({ route }) => {
  const { t } = useTranslation('returns');
  const { saleId, sale: listed, serialId, asked } = route.params;

  return (
    <QueryView query={useSale(saleId, listed)}>
      {sale =>
        isReturnable(sale) ? (
          <ReturnForm key={`${saleId} ${serialId}`} sale={sale} serialId={serialId} asked={asked} />
        ) : (
          <StateMessage icon="keyboard-return" text={t('nothingLeft')} />
        )
      }
    </QueryView>
  );
};
