import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';

/** An old debt or contract as it was entered, which the owner can reverse. */
export const OpeningSheet = ({ opening: { id, kind, at, amount, note, reversal }, onClose }) => {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const write = useWrite();
  const isOwner = useSelector(selectIsOwner);

  const facts = (
    <>
      <DetailLine strong label={format.dateTime(at)} value={format.money(amount)} note={note} />
      {reversal && (
        <NoticeBanner
          tone="bad"
          icon="cancel"
          text={t('reversals:by', { ...reversal, time: format.dateTime(reversal.at) })}
        />
      )}
    </>
  );

  return (
    <FullSheet title={t(`old.kinds.${kind}`)} onClose={onClose}>
      {isOwner && !reversal ? (
        <ShopForm
          above={facts}
          fields={[{ name: 'reason', label: t('old.whyWrong'), required: true }]}
          submitLabel={t('old.reverse')}
          onSubmit={body => write('POST', `/openings/${id}/reverse`, body).then(onClose)}
        />
      ) : (
        <PageFrame scroll>{facts}</PageFrame>
      )}
    </FullSheet>
  );
};
