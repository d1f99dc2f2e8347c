import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { useCommandWords } from '../parts/useCommandWords.js';
import { useWrite } from '../parts/useWrite.js';
import { ConfirmSaleForm } from './ConfirmSaleForm.js';
import { PostHeldForm } from './PostHeldForm.js';
import { RejectionSheet } from './RejectionSheet.js';
import { ReviewSummary } from './ReviewSummary.js';

/** One review: confirm or reject a flagged sale, or post or dismiss what was held. */
export const ReviewSheet = ({ review, onClose }) => {
  const { t } = useTranslation('reviews');
  const write = useWrite();
  const toast = useToast();
  const { title } = useCommandWords()(review);
  const [isRejecting, setIsRejecting] = useState(false);
  const AcceptanceForm = review.state === 'flagged' ? ConfirmSaleForm : PostHeldForm;

  const resolve = async resolution => {
    await write('POST', `/reviews/${review.id}/resolve`, resolution);
    onClose();
    toast(t(`done.${review.state}.${resolution.action}`));
  };

  return (
    <FullSheet title={title} onClose={onClose}>
      <AcceptanceForm
        review={review}
        onResolve={resolve}
        above={<ReviewSummary review={review} />}
        otherAction={
          <ActionButton
            variant="danger"
            label={t(`reject.${review.state}`)}
            onPress={() => setIsRejecting(true)}
          />
        }
      />
      {isRejecting && (
        <RejectionSheet review={review} onResolve={resolve} onClose={() => setIsRejecting(false)} />
      )}
    </FullSheet>
  );
};
