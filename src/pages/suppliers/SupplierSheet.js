import { useTranslation } from 'react-i18next';

import { supplierSchema } from '../../../domain/schemas/setup.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { useSameNameQuestion } from '../../parts/records/useDuplicateQuestions.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { FullSheet } from '../../widgets/FullSheet.js';

/** Adds a supplier, or edits `supplier`. `below` stands under the fields. */
export const SupplierSheet = ({ supplier, below, onSaved, onClose }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const write = useWrite();
  const question = useSameNameQuestion('supplier', supplier);

  const save = async body => {
    const saved = await (supplier
      ? write('PATCH', `/suppliers/${supplier.id}`, body)
      : write('POST', '/suppliers', body));
    onSaved?.(saved);
    onClose();
  };

  return (
    <FullSheet title={supplier ? t('suppliers.edit') : t('suppliers.new')} onClose={onClose}>
      <ShopForm
        fields={[
          { name: 'name', label: t('common:name'), required: true, question },
          { name: 'phone', label: t('common:phone'), type: 'phone' },
        ]}
        initialValues={{ name: supplier?.name, phone: format.phone(supplier?.phone) }}
        isEdit={Boolean(supplier)}
        schema={supplierSchema}
        onSubmit={save}
        below={below}
      />
    </FullSheet>
  );
};
