import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { AddPhoneSheet } from './AddPhoneSheet.js';
import { FirstGoodsNotice } from './FirstGoodsNotice.js';
import { PinSection } from './PinSection.js';
import { PocketOffers } from './PocketOffers.js';
import { RateSection } from './RateSection.js';
import { ReceiptSection } from './ReceiptSection.js';
import { RecordSection } from './RecordSection.js';
import { useNeedsSetup } from './useNeedsSetup.js';

/** The owner's warehouses, accounts, employees and rate, and the way to the archive. */
export const SetupPage = ({ navigation }) => {
  const { t } = useTranslation('setup');
  const needsSetup = useNeedsSetup();
  const [isAddingPhone, setIsAddingPhone] = useState(false);

  // The rate changes daily, so it leads once the shop can sell.
  return (
    <PageFrame scroll>
      {!needsSetup && <FirstGoodsNotice />}
      {needsSetup ? (
        <NoticeBanner text={t('firstSteps', { context: needsSetup })} />
      ) : (
        <RateSection />
      )}
      <RecordSection type="warehouse" />
      <RecordSection type="account">
        <PocketOffers />
      </RecordSection>
      {needsSetup && <RateSection />}
      <RecordSection type="employee" />
      <ReceiptSection />
      <PinSection />
      <ActionButton
        variant="outlined"
        icon="qrcode"
        label={t('access:addPhone.title')}
        onPress={() => setIsAddingPhone(true)}
      />
      {isAddingPhone && <AddPhoneSheet onClose={() => setIsAddingPhone(false)} />}
      <ActionButton
        variant="text"
        icon="archive-outline"
        label={t('archive.title')}
        onPress={() => navigation.navigate('Archive')}
      />
    </PageFrame>
  );
};
