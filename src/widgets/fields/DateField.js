import { useState } from 'react';
import { View } from 'react-native';

import { formatDay } from '../../../domain/format.js';
import { CalendarPicker } from '../../device/CalendarPicker.js';
import { OpenerField } from './OpenerField.js';

/** A calendar date, `YYYY-MM-DD`, chosen in the platform's own picker. It always has a value. */
export const DateField = ({ value, onChange, style, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={style}>
      <OpenerField
        {...fieldProps}
        icon="calendar-month-outline"
        text={formatDay(value)}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <CalendarPicker
          value={value}
          label={fieldProps.label}
          onChange={date => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};
