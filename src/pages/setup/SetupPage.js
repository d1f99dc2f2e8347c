import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { useNeedsSetup } from '../parts/useNeedsSetup.js';
import { RateSection } from './RateSection.js';
import { RecordSection } from './RecordSection.js';

/** The owner's warehouses, accounts, employees and rate. */
export const SetupPage = () => {
  const { t } = useTranslation('setup');
  const needsSetup = useNeedsSetup();

  // The rate changes daily, so it leads once the shop can sell.
  return (
    <PageFrame scroll>
      {needsSetup ? <NoticeBanner text={t('firstSteps')} /> : <RateSection />}
      <RecordSection type="warehouse" />
      <RecordSection type="account" />
      {needsSetup && <RateSection />}
      <RecordSection type="employee" />
    </PageFrame>
  );
};
