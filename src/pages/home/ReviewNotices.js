import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MAX_PAGE_SIZE } from '../../../domain/schemas/fields.js';
import { sendWrite } from '../../actions/commands.js';
import { useShop } from '../../hooks/useShop.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectEmployee } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useReviewWords } from '../reviews/useReviewWords.js';
import { useStoredNotices } from './useStoredNotices.js';

const MOST_SHOWN = 3;

const toneOf = ({ state, resolution }) => {
  if (!resolution) return state === 'held' ? 'bad' : 'accent';
  const { action, note, corrected, handedBack } = resolution;
  if (action === 'reject') return 'bad';
  return note || corrected || handedBack ? 'accent' : 'plain';
};

const TONE_ORDER = ['bad', 'accent', 'plain'];

const worstFirst = (one, other) =>
  TONE_ORDER.indexOf(toneOf(one)) - TONE_ORDER.indexOf(toneOf(other));

const useNoticeText = () => {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const words = useReviewWords();

  const whyItWaits = ({ state, about, excess }) => {
    if (state === 'held') return t('notice.held');
    const owedBack = excess && t('notice.excess', { amount: format.money(excess, about.currency) });
    return [owedBack, t('notice.flagged')].filter(Boolean).join('. ');
  };

  return notice => {
    const { at, by, byName, employeeId, crossed = [], resolution } = notice;
    const { title, party, amount } = words.name(notice);
    const what = [title, party, amount, by !== employeeId && byName, at && format.date(at)];
    return [
      what.filter(Boolean).join(', '),
      ...(resolution && by === employeeId ? [] : crossed).map(other =>
        t('notice.crossed', {
          byName: other.byName,
          amount: format.money(other.amount, other.currency),
        })
      ),
      resolution ? words.ending(notice) : whyItWaits(notice),
    ].join('\n');
  };
};

/** Tells an employee which of their work waits for the owner and how it ended, until they close that. */
export const ReviewNotices = () => {
  const { t } = useTranslation('reviews');
  const attempt = useAttempt();
  const textOf = useNoticeText();
  const employeeId = useSelector(selectEmployee)?.id;
  const [stored, forgetStored] = useStoredNotices();
  const sent = useShop(
    shop => shop.all('notice').filter(notice => notice.employeeId === employeeId),
    [employeeId]
  );
  const isUntold = ({ makerId, clientId }) =>
    makerId === employeeId && !sent.some(notice => notice.clientId === clientId);
  const older = stored.filter(isUntold).map(command => ({ ...command, state: 'held' }));
  const notices = [...sent, ...older].sort(worstFirst).slice(0, MAX_PAGE_SIZE);

  const close = async closed => {
    forgetStored(closed.map(({ clientId }) => clientId));
    const ids = closed.map(({ id }) => id).filter(Boolean);
    if (ids.length > 0) await attempt(sendWrite('POST', '/notices/close', { ids }));
  };

  const confirmed = notices.filter(notice => toneOf(notice) === 'plain');
  return (
    <>
      {notices.slice(0, MOST_SHOWN).map(notice => (
        <NoticeBanner
          key={notice.id ?? notice.clientId}
          tone={toneOf(notice)}
          text={textOf(notice)}
          action={{ label: t('common:close'), onPress: () => close([notice]) }}
        />
      ))}
      {notices.length > MOST_SHOWN && confirmed.length > 1 && (
        <ActionButton
          variant="text"
          label={t('notice.closeConfirmed', { total: confirmed.length })}
          onPress={() => close(confirmed)}
        />
      )}
    </>
  );
};
