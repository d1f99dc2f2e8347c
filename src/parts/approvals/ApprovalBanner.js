import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useFormat } from '../wording/useFormat.js';

const LOOKS = {
  unasked: { tone: 'accent', icon: 'shield-key-outline' },
  waiting: { tone: 'accent', icon: 'timer-sand' },
  allowed: { tone: 'good' },
  refused: { tone: 'bad' },
  lapsed: { tone: 'accent', icon: 'timer-off-outline' },
};

/** How a cashier's request stands, after its `subject` if there is one. `approval` is null until asked. */
export const ApprovalBanner = ({ approval, subject, ...bannerProps }) => {
  const { t } = useTranslation('approvals');
  const format = useFormat();
  const { state = 'unasked', decision, expiresAt } = approval ?? {};
  const facts = { name: decision?.byName, until: expiresAt && format.time(expiresAt) };
  const text = [subject, t(`state.${state}`, facts)].filter(Boolean).join('\n');
  return <NoticeBanner {...LOOKS[state]} text={text} {...bannerProps} />;
};
