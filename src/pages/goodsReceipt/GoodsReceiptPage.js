import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageFrame } from '../../widgets/PageFrame.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { useFormat } from '../parts/useFormat.js';
import { ReceiptForm } from './ReceiptForm.js';

/** Goods coming in: the form, and then what was received until the next one is started. */
export const GoodsReceiptPage = () => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const [batch, setBatch] = useState(null);

  if (!batch) return <ReceiptForm onSaved={setBatch} />;
  return (
    <PageFrame scroll white>
      <StateMessage
        icon="check"
        text={t('receipt.saved')}
        hint={t('receipt.debtAdded', { amount: format.money(batch.totalUzs) })}
        action={{ label: t('receipt.another'), icon: 'plus', onPress: () => setBatch(null) }}
      />
    </PageFrame>
  );
};
