import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendWrite } from '../../actions/commands.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useAttempt } from '../../parts/forms/useAttempt.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';

const Warning = ({ warning, onKeep, onEdit }) => {
  const { t } = useTranslation('forms');
  const format = useFormat();
  const money = amount => format.money(amount, warning.priceCurrency);

  return (
    <DetailSection title={warning.name}>
      <DetailLine label={t('stock:receipt.cost')} value={money(warning.cost)} />
      {['minPrice', 'installmentPrice']
        .filter(field => warning[field] < warning.cost)
        .map(field => (
          <DetailLine
            key={field}
            label={t(`stock:prices.${field}`)}
            value={money(warning[field])}
            tone="bad"
          />
        ))}
      <ButtonRow>
        <ActionButton variant="outlined" label={t('underCost.keep')} onPress={onKeep} />
        <ActionButton label={t('stock:edit')} onPress={onEdit} />
      </ButtonRow>
    </DetailSection>
  );
};

/** For the owner: the products that a receipt left with a price under their cost. */
export const CostWarnings = () => {
  const { t } = useTranslation('forms');
  const attempt = useAttempt();
  const { openScreen } = useScreens();
  const { data, reload } = useQuery('/cost-warnings');
  const [isOpen, setIsOpen] = useState(false);
  const warnings = data?.items ?? [];
  if (warnings.length === 0) return null;

  const keep = async ({ productId }) => {
    if (!(await attempt(sendWrite('DELETE', `/products/${productId}/cost-warning`)))) return;
    if (warnings.length === 1) setIsOpen(false);
    await reload();
  };

  const edit = ({ productId }) => {
    setIsOpen(false);
    openScreen('ProductForm', { productId });
  };

  const [{ name: first }, ...others] = warnings;
  const more = `${others.length}${data.next ? '+' : ''}`;
  const names = others.length > 0 ? t('common:andMore', { first, more }) : first;

  return (
    <>
      <NoticeBanner
        tone="accent"
        text={t('underCost.notice', { names })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FullSheet scroll title={t('underCost.title')} onClose={() => setIsOpen(false)}>
          {warnings.map(warning => (
            <Warning
              key={warning.productId}
              warning={warning}
              onKeep={() => keep(warning)}
              onEdit={() => edit(warning)}
            />
          ))}
        </FullSheet>
      )}
    </>
  );
};
