import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { useFormat } from '../wording/useFormat.js';

/** What a draft saved, as the server has it, and the way to a new one. */
export const SavedDraft = ({
  record,
  isFound,
  isEarlier,
  hasLeftOver,
  text,
  hint,
  another,
  onAnother,
}) => {
  const { t } = useTranslation('forms');
  const format = useFormat();
  const story = [
    isEarlier ? t('earlier.withoutChanges') : t('earlier.answerLost'),
    hasLeftOver && t('earlier.leftOver'),
  ];

  const footer = (
    <DoubleTapGuard>
      <ActionButton variant="outlined" icon="plus" label={another} onPress={onAnother} />
    </DoubleTapGuard>
  );

  return (
    <PageFrame scroll white footer={footer}>
      {isFound && (
        <NoticeBanner
          tone={isEarlier ? 'accent' : 'plain'}
          text={story.filter(Boolean).join(' ')}
        />
      )}
      <StateMessage icon="check" text={text} hint={hint} />
      {record.lines?.map(({ productId, productName, qty, unit }) => (
        <DetailLine key={productId} label={productName} value={format.qty(qty, unit)} />
      ))}
    </PageFrame>
  );
};
