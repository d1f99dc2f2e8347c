import { formatAmount, formatDecimal } from '../../../domain/format.js';
import { formatPhone, toE164 } from '../../../domain/phone.js';
import { withDecimalMark } from '../decimalMark.js';
import { AmountField } from '../fields/AmountField.js';
import { PercentField, QuantityField, RateField } from '../fields/DecimalFields.js';
import { PasswordField } from '../fields/PasswordField.js';
import { PickerField } from '../fields/PickerField.js';
import { SwitchField } from '../fields/SwitchField.js';
import { TextField } from '../fields/TextField.js';
import { ToggleField } from '../fields/ToggleField.js';

const trimmed = text => (text ?? '').trim();
const optionLabel = (value, { options }) => options.find(option => option.value === value)?.label;

/**
 * What a declared field's `type` stands for. `isTyped` fields take the keyboard, `clean` turns what was
 * entered into the value that is saved, `problem` words a fault in what was entered, and `show` puts
 * a saved value into a message.
 */
const FIELD_TYPES = {
  text: { Field: TextField, isTyped: true, clean: trimmed, show: String },
  code: {
    Field: TextField,
    isTyped: true,
    clean: trimmed,
    show: String,
    props: { autoCapitalize: 'none', autoCorrect: false },
  },
  phone: {
    Field: TextField,
    isTyped: true,
    clean: text => (trimmed(text) ? toE164(text) : ''),
    problem: (text, t) => trimmed(text) && !toE164(text) && t('problem.phone'),
    show: formatPhone,
    props: { inputMode: 'tel', placeholder: '+998 …' },
  },
  password: { Field: PasswordField, isTyped: true, clean: text => text ?? '' },
  amount: {
    Field: AmountField,
    isTyped: true,
    show: (amount, { currency = 'UZS' }, t) => withDecimalMark(formatAmount(amount, currency), t),
  },
  quantity: { Field: QuantityField, isTyped: true },
  percent: { Field: PercentField, isTyped: true },
  rate: {
    Field: RateField,
    isTyped: true,
    show: (rate, field, t) => withDecimalMark(formatDecimal(rate), t),
  },
  picker: { Field: PickerField, show: optionLabel },
  toggle: { Field: ToggleField, show: optionLabel },
  switch: { Field: SwitchField, clean: Boolean },
};

/** The type of a declared field: its own `component`, or a `type` that is named above or given whole. */
export const typeOfField = ({ type = 'text', component }) => {
  if (component) return { Field: component };
  return typeof type === 'string' ? FIELD_TYPES[type] : type;
};
