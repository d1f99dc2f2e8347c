import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { sendWrite } from '../../actions/commands.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { useClientId } from '../../hooks/useClientId.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { ShopForm } from '../parts/ShopForm.js';
import { useErrorText } from '../parts/useErrorText.js';
import { RECORD_KINDS } from './recordKinds.js';

const DeleteOrRestore = ({ type, record, onDone }) => {
  const { t } = useTranslation('setup');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();
  const path = `${RECORD_KINDS[type].path}/${record.id}`;

  const send = async (write, wordsOf) => {
    try {
      onDone(wordsOf(await dispatch(write)));
    } catch (error) {
      toast(error.code === 'in_use' ? t(`inUse.${type}`) : errorText(error), { tone: 'bad' });
    }
  };

  const remove = async () => {
    const question = { title: t('deleteQuestion', { name: record.name }), text: t('deleteText') };
    if (!(await confirm({ ...question, confirmLabel: t('common:delete') }))) return;
    await send(sendWrite('DELETE', path), ({ removed }) => t(removed ? 'deleted' : 'archived'));
  };

  const restore = () => send(sendWrite('PATCH', path, { active: true }), () => t('restored'));

  const button = record.active
    ? { variant: 'danger', icon: 'delete-outline', label: t('common:delete'), onPress: remove }
    : { variant: 'outlined', icon: 'restore', label: t('restore'), onPress: restore };

  return <ActionButton {...button} style={styles.button} />;
};

/** Creates a warehouse, account or employee, or edits the given `record`. */
export const RecordSheet = ({ type, record, onClose }) => {
  const { t } = useTranslation('setup');
  const dispatch = useDispatch();
  const toast = useToast();
  const [clientId] = useClientId();
  const kind = RECORD_KINDS[type];
  const isNew = !record;

  const finish = words => {
    onClose();
    toast(words);
  };

  const save = async body => {
    const [method, path] = isNew ? ['POST', kind.path] : ['PATCH', `${kind.path}/${record.id}`];
    await dispatch(sendWrite(method, path, { ...body, clientId }));
    finish(t('common:saved'));
  };

  return (
    <FullSheet title={isNew ? t(`new.${type}`) : record.name} onClose={onClose}>
      <ShopForm
        fields={values => kind.fields({ t, isNew, values })}
        initialValues={kind.initialValues(record)}
        schema={isNew ? kind.schemas.create : kind.schemas.change}
        toBody={kind.toBody}
        onSubmit={save}
        below={!isNew && <DeleteOrRestore type={type} record={record} onDone={finish} />}
      />
    </FullSheet>
  );
};

const styles = StyleSheet.create({
  button: { marginTop: SPACE.lg },
});
