import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isCountedAfter, stockId } from '../../../domain/commands/entries.js';
import { useShop } from '../../hooks/useShop.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { CancellationSheet } from './CancellationSheet.js';
import { ShortageSheet } from './ShortageSheet.js';

const countedSinceSent = (shop, { lines, fromWh, sentAt }) =>
  lines.flatMap(({ productId, productName }) => {
    const stock = shop.get('stock', stockId(productId, fromWh));
    return isCountedAfter(stock, Date.parse(sentAt))
      ? [{ name: productName, at: stock.countedAt }]
      : [];
  });

/** The three ways in which a transfer on its way can end. */
export const TransferActions = ({ transfer, arrivalDraft, mayAccept, mayCancel, onClosed }) => {
  const { t } = useTranslation('stock');
  const confirm = useConfirm();
  const toast = useToast();
  const write = useWrite();
  const errorText = useErrorText();
  const [isCounting, setIsCounting] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const counted = useShop(shop => countedSinceSent(shop, transfer), [transfer]);

  const endTransfer = async (action, body) => {
    await write('POST', `/transfers/${transfer.id}/${action}`, body);
    await onClosed();
  };

  const endIfConfirmed = async (action, question) => {
    if (!(await confirm(question))) return;
    await endTransfer(action).catch(error => toast(errorText(error), { tone: 'bad' }));
  };

  const acceptAll = () =>
    endIfConfirmed('accept', {
      title: t('transfers.acceptQuestion', { name: transfer.toName }),
      confirmLabel: t('transfers.accept'),
    });

  const cancel = () =>
    endIfConfirmed('cancel', {
      title: t('transfers.cancelQuestion'),
      text: t('transfers.goesBack', { name: transfer.fromName }),
      confirmLabel: t('transfers.cancel'),
      cancelLabel: t('common:back'),
    });

  return (
    <>
      <ButtonRow>
        {mayCancel && (
          <ActionButton
            variant="danger"
            label={t('transfers.cancel')}
            onPress={counted.length > 0 ? () => setIsCancelling(true) : cancel}
          />
        )}
        {mayAccept && (
          <ActionButton
            variant="outlined"
            label={t('transfers.shortage')}
            onPress={() => setIsCounting(true)}
          />
        )}
      </ButtonRow>
      {mayAccept && <ActionButton label={t('transfers.acceptAll')} onPress={acceptAll} />}
      {isCancelling && (
        <CancellationSheet
          counted={counted}
          onCancel={body => endTransfer('cancel', body)}
          onClose={() => setIsCancelling(false)}
        />
      )}
      {isCounting && arrivalDraft && (
        <ShortageSheet
          transfer={transfer}
          draft={arrivalDraft}
          onAccept={body => endTransfer('accept', body)}
          onClose={() => setIsCounting(false)}
        />
      )}
    </>
  );
};
