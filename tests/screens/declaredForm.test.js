import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { z } from 'zod';

import { RuleError } from '../../domain/errors.js';
import { ShopForm } from '../../src/parts/forms/ShopForm.js';
import { FullSheet } from '../../src/widgets/FullSheet.js';
import { renderWidget } from '../support/renderWidget.js';

const FIELDS = [
  { name: 'name', label: 'Name', required: true },
  { name: 'phone', type: 'phone', label: 'Phone' },
  { name: 'amount', type: 'amount', label: 'Amount' },
];
const SCHEMA = z.object({ name: z.string().max(10) });

// A form's button takes no taps just after it appears.
const press = async name => {
  await act(async () => jest.advanceTimersByTime(1000));
  await act(async () => void fireEvent.press(screen.getByRole('button', { name })));
};
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

const renderForm = (onSubmit = jest.fn()) => {
  const onClose = jest.fn();
  renderWidget(
    <FullSheet title="Form" onClose={onClose}>
      <ShopForm
        fields={FIELDS}
        schema={SCHEMA}
        errorFields={{ overpayment: 'amount' }}
        onSubmit={onSubmit}
      />
    </FullSheet>
  );
  return { onSubmit, onClose };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('faults are shown at their fields, clear as they are mended, and stop the save', async () => {
  const { onSubmit } = renderForm();
  type('Phone', '12');
  type('Amount', '1e3');
  await press('Save');

  expect(screen.getByText('Required')).toBeOnTheScreen();
  expect(screen.getByText(/Enter a full number/)).toBeOnTheScreen();
  expect(screen.getByText('Use digits only')).toBeOnTheScreen();

  type('Name', 'A name that is too long');
  type('Phone', '(90) 123-45-67');
  type('Amount', '1.250.000');
  await press('Save');
  expect(screen.getByText('At most 10 characters')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();

  type('Name', ' Aziz ');
  await press('Save');
  expect(onSubmit.mock.calls[0][0]).toEqual({
    name: 'Aziz',
    phone: '+998901234567',
    amount: 1_250_000,
  });
});

test('an optional amount that cannot be read is never saved as empty', async () => {
  const { onSubmit } = renderForm();
  type('Name', 'Aziz');
  type('Amount', '-5');
  await press('Save');
  expect(onSubmit).not.toHaveBeenCalled();
});

test.each([
  ['overpayment', { owed: 300_000 }, "More than is owed: 300 000 so'm left to pay"],
  ['offline', {}, 'No connection to the server. Try again when it is back'],
  ['a_newer_rule', {}, 'Not on Sundays'],
])('the refusal %s is put into words, and what was typed stays', async (code, details, words) => {
  renderForm(() => Promise.reject(new RuleError(code, 'Not on Sundays', details)));
  type('Name', 'Aziz');
  await press('Save');

  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aziz');
});

test('an untouched form closes at once', async () => {
  const { onClose } = renderForm();
  await press('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("closing over typed text asks inside the sheet's own window", async () => {
  const { onClose } = renderForm();
  const sheet = screen.getByLabelText('Form');
  type('Name', 'Aziz');

  await press('Close');
  expect(within(sheet).getByText('Leave without saving?')).toBeOnTheScreen();
  await act(async () => fireEvent(sheet, 'accessibilityEscape'));
  expect(screen.queryByText('Leave without saving?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();

  await press('Close');
  await press('Leave');
  expect(onClose).toHaveBeenCalledTimes(1);
});
