import { useTranslation } from 'react-i18next';

import { sendWrite } from '../../actions/commands.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useShop } from '../../hooks/useShop.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useProblemWords } from '../reviews/useProblemWords.js';

/** For the owner: money that staff say they put in the safe, until the owner says that it came. */
export const HandOvers = () => {
  const { t } = useTranslation('drawer');
  const format = useFormat();
  const attempt = useAttempt();
  const { openScreen } = useScreens();
  const { inFull } = useProblemWords();
  const reviews = useShop(shop => shop.all('review'), []);

  return reviews
    .filter(({ reasons }) => reasons.includes('handed_over'))
    .map(review => {
      const { id, at, byName, details } = review;
      const confirm = () =>
        attempt(sendWrite('POST', `/reviews/${id}/resolve`, { action: 'confirm' }));
      // Confirming closes the whole review, so one that says more is opened first.
      const answer =
        details.length === 1
          ? { action: { label: t('received'), onPress: confirm } }
          : { onPress: () => openScreen('Review', { review }) };
      const handed = inFull(details.find(({ code }) => code === 'handed_over'));
      const text = `${handed}\n${byName}, ${format.dateTime(at)}`;
      return <NoticeBanner key={id} tone="accent" icon="wallet-outline" text={text} {...answer} />;
    });
};
