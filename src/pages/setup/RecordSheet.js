import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { DeleteButton } from '../../parts/records/DeleteButton.js';
import { RestoreButton } from '../../parts/records/RestoreButton.js';
import { useSameNameQuestion } from '../../parts/records/useDuplicateQuestions.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { RECORD_KINDS } from './recordKinds.js';

/** Creates a warehouse, account or employee, or edits, deletes or restores the given `record`. */
export const RecordSheet = ({ type, record, onClose }) => {
  const { t } = useTranslation('setup');
  const write = useWrite();
  const toast = useToast();
  const question = useSameNameQuestion(type, record);
  const kind = RECORD_KINDS[type];
  const isNew = !record;
  const path = isNew ? kind.path : `${kind.path}/${record.id}`;

  const fields = values =>
    kind
      .fields({ t, isNew, values })
      .map(field => (field?.name === 'name' ? { ...field, question } : field));

  const save = async body => {
    await write(isNew ? 'POST' : 'PATCH', path, body);
    onClose();
    toast(t('common:saved'));
  };

  const renderRemoval = () =>
    record.active ? (
      <DeleteButton path={path} name={record.name} onDeleted={onClose} style={styles.button} />
    ) : (
      <RestoreButton path={path} record={record} onRestored={onClose} style={styles.button} />
    );

  return (
    <FullSheet title={isNew ? t(`new.${type}`) : record.name} onClose={onClose}>
      <ShopForm
        fields={fields}
        initialValues={kind.initialValues(record)}
        isEdit={!isNew}
        schema={isNew ? kind.schemas.create : kind.schemas.change}
        toBody={kind.toBody}
        onSubmit={save}
        below={!isNew && renderRemoval()}
      />
    </FullSheet>
  );
};

const styles = StyleSheet.create({
  button: { marginTop: SPACE.lg },
});
