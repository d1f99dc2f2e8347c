import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refundsByAccount } from '../../../domain/refunds.js';
import { voidSchema } from '../../../domain/schemas/sales.js';
import { useQuery } from '../../hooks/useQuery.js';
import { AccountPicker } from '../accounts/AccountPicker.js';
import { useAccounts } from '../accounts/useAccounts.js';
import { ShopForm } from '../forms/ShopForm.js';
import { QueryView } from '../queries/QueryView.js';
import { useCountedQuestion } from './useCountedQuestion.js';
import { VoidSummary } from './VoidSummary.js';

/** Says what voiding a sale hands back, and from where, and gives `onSubmit` the void's body. */
export const VoidForm = ({ saleId, submitLabel, onSubmit }) => {
  const { t } = useTranslation('history');
  const { accountOf, rate } = useAccounts();
  const countedQuestion = useCountedQuestion();
  const query = useQuery(`/sales/${saleId}/void-preview`);
  // Figures that changed while the owner counted the money out would be confirmed unseen.
  const [held, setHeld] = useState(null);
  if (!held && query.data && !query.cachedAt) setHeld(query.data);
  const preview = held ?? query.data;
  const refunds = preview?.refunds ?? [];

  const payerIdOf = ({ fromAnother, accountId }) => (fromAnother ? accountId : undefined);

  const fields = ({ fromAnother }) => [
    refunds.length > 0 && { name: 'fromAnother', type: 'switch', label: t('void.fromAnother') },
    refunds.length > 0 &&
      fromAnother && {
        name: 'accountId',
        label: t('void.refundFrom'),
        component: AccountPicker,
        filter: account => account.currency === 'UZS' || Boolean(rate),
        required: true,
      },
    countedQuestion(preview.countedSince),
    { name: 'reason', label: t('void.reason'), required: true },
  ];

  const toBody = ({ reason, nothingChangedHands, ...values }) => ({
    reason,
    nothingChangedHands,
    accountId: payerIdOf(values),
    shown: preview.shown,
  });

  const submit = async body => {
    try {
      return await onSubmit(body);
    } catch (error) {
      if (error.code === 'preview_changed') await query.reload().then(() => setHeld(null));
      throw error;
    }
  };

  const renderSummary = values => (
    <VoidSummary {...preview} refunds={refundsByAccount(refunds, accountOf(payerIdOf(values)))} />
  );

  return (
    <QueryView query={query}>
      {() => (
        <ShopForm
          above={renderSummary}
          fields={fields}
          toBody={toBody}
          schema={voidSchema}
          submitLabel={submitLabel}
          onSubmit={submit}
        />
      )}
    </QueryView>
  );
};
