import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { receiptWordsSchema } from '../../../domain/schemas/setup.js';
import { useShop } from '../../hooks/useShop.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { asLines } from '../../parts/receipts/receiptText.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useToast } from '../../widgets/overlay/useToast.js';

// Enter starts a new line here, and does not leave the field.
const LINES = {
  multiline: true,
  rows: 4,
  textAlignVertical: 'top',
  enterKeyHint: 'enter',
  submitBehavior: 'newline',
  onSubmit: undefined,
};

const WordsSheet = ({ words, onClose }) => {
  const { t } = useTranslation('setup');
  const write = useWrite();
  const toast = useToast();

  const save = async changes => {
    await write('PATCH', '/company', changes);
    onClose();
    toast(t('common:saved'));
  };

  return (
    <FullSheet title={t('receipt.title')} onClose={onClose}>
      <ShopForm
        fields={[
          {
            ...LINES,
            name: 'receiptHeader',
            label: t('receipt.header'),
            hint: t('receipt.headerHint'),
          },
          {
            ...LINES,
            name: 'receiptFooter',
            label: t('receipt.footer'),
            hint: t('receipt.footerHint'),
          },
        ]}
        initialValues={words}
        isEdit
        schema={receiptWordsSchema}
        onSubmit={save}
      />
    </FullSheet>
  );
};

/** The shop's own words at the top and bottom of its receipts. */
export const ReceiptSection = () => {
  const { t } = useTranslation('setup');
  const company = useShop(shop => shop.company(), []);
  const [isEditing, setIsEditing] = useState(false);
  const words = {
    receiptHeader: company?.receiptHeader ?? '',
    receiptFooter: company?.receiptFooter ?? '',
  };

  return (
    <DetailSection title={t('receipt.title')}>
      <AppText size="small" tone="secondary">
        {asLines(Object.values(words)) || t('receipt.purpose')}
      </AppText>
      <ActionButton
        variant="outlined"
        icon="receipt-text-outline"
        label={t('receipt.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <WordsSheet words={words} onClose={() => setIsEditing(false)} />}
    </DetailSection>
  );
};
