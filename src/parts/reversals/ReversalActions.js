import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOwner } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useFormat } from '../wording/useFormat.js';
import { ReversalSheet } from './ReversalSheet.js';

/**
 * Says who reversed a payment, a cash operation or a goods receipt, or lets the owner do so and then
 * enter the right one in the form that `renderReplacement(onSaved)` gives.
 */
export const ReversalActions = ({ type, record, renderReplacement, onReplaced }) => {
  const { t } = useTranslation('reversals');
  const format = useFormat();
  const isOwner = useSelector(selectIsOwner);
  const [sheet, setSheet] = useState(null);
  const [reversed, setReversed] = useState(null);
  const [isReplaced, setIsReplaced] = useState(false);
  const { id, reversal, voided, pending } = reversed ?? record;
  const close = () => setSheet(null);
  const replace = () => setSheet('replace');

  const afterReversing = answer => {
    setReversed(answer);
    close();
  };

  // Where the goods are sold already, the right receipt goes in before the wrong one comes out.
  const afterReplacing = () => {
    setIsReplaced(true);
    setSheet(reversal ? null : 'reverse');
    if (reversal) onReplaced();
  };

  return (
    <>
      {reversal ? (
        <NoticeBanner
          tone="bad"
          icon="cancel"
          text={t('by', { ...reversal, time: format.dateTime(reversal.at) })}
        />
      ) : null}
      {isOwner && reversal && !isReplaced ? (
        <ActionButton variant="outlined" label={t('replace')} onPress={replace} />
      ) : null}
      {isOwner && !reversal && !voided && !pending && (
        <ActionButton
          variant="danger"
          label={t(`title.${type}`)}
          onPress={() => setSheet('reverse')}
        />
      )}
      {sheet === 'reverse' && (
        <ReversalSheet
          type={type}
          id={id}
          onReversed={afterReversing}
          onReplace={replace}
          onClose={close}
        />
      )}
      {sheet === 'replace' && (
        <FullSheet title={t('replace')} onClose={close}>
          {renderReplacement(afterReplacing)}
        </FullSheet>
      )}
    </>
  );
};
