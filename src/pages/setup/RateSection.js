import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRateJump } from '../../../domain/money.js';
import { rateSchema } from '../../../domain/schemas/setup.js';
import { useShop } from '../../hooks/useShop.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useToast } from '../../widgets/overlay/useToast.js';

const RateSheet = ({ lastRate, onClose }) => {
  const { t } = useTranslation('setup');
  const write = useWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const format = useFormat();

  const mayJumpTo = usdRate =>
    confirm({
      title: t('jumpQuestion'),
      text: t('jumpText', { from: format.rate(lastRate), to: format.rate(usdRate) }),
      confirmLabel: t('setRate'),
    });

  const save = async ({ usdRate }) => {
    if (isRateJump(lastRate, usdRate) && !(await mayJumpTo(usdRate))) return false;
    await write('PUT', '/company/rate', { usdRate });
    onClose();
    toast(t('common:saved'));
    return true;
  };

  return (
    <FullSheet title={t('rateTitle')} onClose={onClose}>
      <ShopForm
        fields={[
          {
            name: 'usdRate',
            type: 'rate',
            label: t('somPerDollar'),
            required: true,
            autoFocus: true,
          },
        ]}
        initialValues={{ usdRate: lastRate }}
        isEdit
        completeChanges={(changes, body) => body}
        schema={rateSchema}
        onSubmit={save}
      />
    </FullSheet>
  );
};

/** The dollar rate and its date. A change of more than 5% is asked about first. */
export const RateSection = () => {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { usdRate, rateDate } = useShop(shop => shop.company(), []) ?? {};
  const [isEditing, setIsEditing] = useState(false);

  return (
    <DetailSection title={t('rateTitle')}>
      {usdRate ? (
        <DetailLine
          strong
          label={format.rate(usdRate)}
          note={t('rateDate', { date: format.day(rateDate) })}
        />
      ) : (
        <AppText size="small" tone="secondary">
          {t('ratePurpose')}
        </AppText>
      )}
      <ActionButton
        variant="outlined"
        icon="currency-usd"
        label={usdRate ? t('changeRate') : t('setRate')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <RateSheet lastRate={usdRate} onClose={() => setIsEditing(false)} />}
    </DetailSection>
  );
};
