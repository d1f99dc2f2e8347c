import { useState } from 'react';
import { Keyboard } from 'react-native';

import { OpenerField } from './OpenerField.js';
import { PickerSheet } from './PickerSheet.js';

/** One choice from a sheet of options. `action` is a button under the list, such as "New supplier". */
export const PickerField = ({ options, value, onChange, empty, action, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  const open = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const pick = picked => {
    setIsOpen(false);
    onChange(picked);
  };

  const act = () => {
    setIsOpen(false);
    action.onPress();
  };

  return (
    <>
      <OpenerField
        {...fieldProps}
        text={options.find(option => option.value === value)?.label}
        onPress={open}
      />
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          options={options}
          value={value}
          empty={empty}
          action={action && { ...action, onPress: act }}
          onPick={option => pick(option.value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
