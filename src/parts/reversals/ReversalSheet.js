import { useTranslation } from 'react-i18next';

import { reversalSchema } from '../../../domain/schemas/reversals.js';
import { useQuery } from '../../hooks/useQuery.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { ShopForm } from '../forms/ShopForm.js';
import { useWrite } from '../forms/useWrite.js';
import { QueryView } from '../queries/QueryView.js';
import { useCountedQuestion } from '../sales/useCountedQuestion.js';
import { useErrorText } from '../wording/useErrorText.js';
import { ReversalSummary } from './ReversalSummary.js';

const PATHS = { payment: '/payments', cashOp: '/cash-ops', batch: '/batches' };
const FINAL_REFUSALS = ['already_done', 'in_use'];

/** Reverses a payment, a cash operation or a goods receipt, by `type`, after saying what changes. */
export const ReversalSheet = ({ type, id, onReversed, onReplace, onClose }) => {
  const { t } = useTranslation('reversals');
  const write = useWrite();
  const errorText = useErrorText();
  const countedQuestion = useCountedQuestion();
  const path = `${PATHS[type]}/${id}/reverse`;
  const query = useQuery(`${path}-preview`);

  const renderForm = preview => (
    <ShopForm
      above={values => (
        <ReversalSummary preview={preview} countsStand={values.nothingChangedHands} />
      )}
      fields={[
        countedQuestion(preview.countedSince, type === 'batch' ? 'delivery' : 'money'),
        { name: 'reason', label: t('history:void.reason'), required: true },
      ]}
      schema={reversalSchema}
      submitLabel={t(`title.${type}`)}
      onSubmit={async body => onReversed(await write('POST', path, body))}
    />
  );

  const renderGone = ({ refusal }) => (
    <StateMessage
      icon="cancel"
      text={errorText(refusal)}
      {...(refusal.code === 'insufficient_stock' && {
        hint: t('replaceFirst'),
        action: { label: t('replace'), onPress: onReplace },
      })}
    />
  );

  return (
    <FullSheet title={t(`title.${type}`)} onClose={onClose}>
      {FINAL_REFUSALS.includes(query.error?.code) && !query.data ? (
        <StateMessage icon="cancel" text={errorText(query.error)} />
      ) : (
        <QueryView query={query}>{query.data?.refusal ? renderGone : renderForm}</QueryView>
      )}
    </FullSheet>
  );
};
