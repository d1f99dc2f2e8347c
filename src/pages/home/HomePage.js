import { useLayoutEffect } from 'react';

import { useShop } from '../../hooks/useShop.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { UnsortedAccounts } from '../setup/UnsortedAccounts.js';
import { ApprovalRequests } from './ApprovalRequests.js';
import { AskedReturns } from './AskedReturns.js';
import { EmployeeSection } from './EmployeeSection.js';
import { HomeNotices } from './HomeNotices.js';
import { ReviewNotices } from './ReviewNotices.js';
import { SectionTiles } from './SectionTiles.js';
import { TodayPanel } from './TodayPanel.js';

/** What needs attention, today's figures, the role's sections, and the employee's own settings. */
export const HomePage = ({ navigation }) => {
  const companyName = useShop(shop => shop.company()?.name, []);
  const overdueCount = useShop(shop => shop.overdueContracts().length, []);
  const reviewCount = useShop(shop => shop.all('review').length, []);

  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: companyName });
  }, [navigation, companyName]);

  return (
    <PageFrame scroll>
      <ApprovalRequests />
      <AskedReturns />
      <ReviewNotices />
      <HomeNotices reviewCount={reviewCount} />
      <UnsortedAccounts />
      <TodayPanel overdueCount={overdueCount} />
      <SectionTiles counts={{ collection: overdueCount, reviews: reviewCount }} />
      <EmployeeSection />
    </PageFrame>
  );
};
