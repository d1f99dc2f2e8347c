import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PALETTE } from '../globalStyles/palette.js';
import { DateDialog } from './DateDialog.js';

// The system's calendars work in the phone's own zone. Noon exists on every day, and midnight not.
const toInstant = date => moment(date).hour(12).toDate();
const toCalendarDate = instant => moment(instant).format('YYYY-MM-DD');

// Opened by hand, as the library's component reopens the dialog whenever a callback changes.
const AndroidDatePicker = ({ value, onChange, onDismiss }) => {
  const choose = useEffectEvent(onChange);
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toInstant(value),
      firstDayOfWeek: 1,
      onValueChange: (_event, instant) => choose(toCalendarDate(instant)),
      onDismiss: () => dismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value]);
  return null;
};

const IosDatePicker = ({ value, label, onChange, onDismiss }) => {
  const { i18n } = useTranslation();
  const [draft, setDraft] = useState(value);
  return (
    <DateDialog label={label} onConfirm={() => onChange(draft)} onDismiss={onDismiss}>
      <DateTimePicker
        testID="calendar"
        mode="date"
        display="inline"
        locale={i18n.language}
        accentColor={PALETTE.accentStrong}
        value={toInstant(draft)}
        onValueChange={(_event, instant) => setDraft(toCalendarDate(instant))}
      />
    </DateDialog>
  );
};

/** The system's calendar, open while mounted. Ends in `onChange('YYYY-MM-DD')` or `onDismiss()`. */
export const CalendarPicker = props =>
  Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
