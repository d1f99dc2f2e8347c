import { useTranslation } from 'react-i18next';

import { ReversalActions } from '../../parts/reversals/ReversalActions.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { CashOpForm } from './CashOpForm.js';
import { useOperationRows } from './useOperationRows.js';

/** An income, expense or transfer that was entered, which the owner can reverse. */
export const CashOpSheet = ({ operation, onClose }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const [what, amount] = useOperationRows().columns;
  const { type, accountId, fromAccountId } = operation;

  return (
    <FullSheet scroll title={t(`cash.types.${type}`)} onClose={onClose}>
      <DetailSection title={format.date(operation.at)}>
        <DetailLine
          strong
          label={what.text(operation)}
          value={amount.text(operation)}
          note={what.subtext(operation)}
        />
      </DetailSection>
      <ReversalActions
        type="cashOp"
        record={operation}
        renderReplacement={onSaved => (
          <CashOpForm
            type={type}
            accountId={fromAccountId ?? accountId}
            replaced={operation}
            onDone={onSaved}
          />
        )}
        onReplaced={onClose}
      />
    </FullSheet>
  );
};
