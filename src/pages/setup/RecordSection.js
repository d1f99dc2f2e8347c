import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountNote } from '../../parts/accounts/useAccounts.js';
import { useAllRecords } from '../../parts/records/useRecords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { RECORD_KINDS } from './recordKinds.js';
import { RecordSheet } from './RecordSheet.js';

/** The company's warehouses, accounts or employees, with archived ones last, then `children`. */
export const RecordSection = ({ type, children }) => {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const accountNote = useAccountNote();
  const records = useAllRecords(type);
  const [editing, setEditing] = useState(null);

  return (
    <DetailSection title={t(`titles.${type}`)}>
      <View>
        {records.map(record => (
          <DetailLine
            key={record.id}
            label={record.name}
            {...RECORD_KINDS[type].summary(record, { t, format, accountNote })}
            {...(!record.active && { value: t('common:archived'), tone: 'secondary' })}
            onPress={() => setEditing({ record })}
          />
        ))}
        {records.length === 0 && (
          <AppText size="small" tone="secondary">
            {t(`purpose.${type}`)}
          </AppText>
        )}
      </View>
      {children}
      <ActionButton
        variant={records.length === 0 ? 'filled' : 'outlined'}
        icon="plus"
        label={t(`add.${type}`)}
        onPress={() => setEditing({})}
      />
      {editing && <RecordSheet type={type} {...editing} onClose={() => setEditing(null)} />}
    </DetailSection>
  );
};
