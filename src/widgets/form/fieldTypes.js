import { toE164 } from '../../../domain/phone.js';
import { AmountField } from '../fields/AmountField.js';
import { PercentField, QuantityField, RateField } from '../fields/DecimalFields.js';
import { PasswordField } from '../fields/PasswordField.js';
import { PickerField } from '../fields/PickerField.js';
import { SwitchField } from '../fields/SwitchField.js';
import { TextField } from '../fields/TextField.js';
import { ToggleField } from '../fields/ToggleField.js';

const trimmed = text => (text ?? '').trim();

/**
 * What a declared field's `type` stands for. `isTyped` fields take the keyboard, `clean` turns what was
 * entered into the value that is saved, and `problemKey` names a fault that the type itself can see.
 */
const FIELD_TYPES = {
  text: { Field: TextField, isTyped: true, clean: trimmed },
  code: {
    Field: TextField,
    isTyped: true,
    clean: trimmed,
    props: { autoCapitalize: 'none', autoCorrect: false },
  },
  phone: {
    Field: TextField,
    isTyped: true,
    clean: text => (trimmed(text) ? toE164(text) : ''),
    problemKey: text => trimmed(text) && !toE164(text) && 'problem.phone',
    props: { inputMode: 'tel', placeholder: '+998 …' },
  },
  password: { Field: PasswordField, isTyped: true, clean: text => text ?? '' },
  amount: { Field: AmountField, isTyped: true },
  quantity: { Field: QuantityField, isTyped: true },
  percent: { Field: PercentField, isTyped: true },
  rate: { Field: RateField, isTyped: true },
  picker: { Field: PickerField },
  toggle: { Field: ToggleField },
  switch: { Field: SwitchField, clean: Boolean },
};

/** The type of a declared field: its own `component`, or one of the types above. */
export const typeOfField = ({ type = 'text', component }) =>
  component ? { Field: component } : FIELD_TYPES[type];
