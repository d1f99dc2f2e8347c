import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionButton } from '../../src/widgets/ActionButton.js';
import { AmountField } from '../../src/widgets/fields/AmountField.js';
import { renderWidget } from '../support/renderWidget.js';

const input = () => screen.getByLabelText('Paid');
const shown = () => input().props.value.replaceAll('\u00a0', ' ');
const type = text => fireEvent.changeText(input(), text);
const press = name => fireEvent.press(screen.getByRole('button', { name }));

const renderField = props => {
  const held = {};
  const Page = () => {
    const [{ value, currency }, setState] = useState({ value: null, currency: 'UZS' });
    const set = changes => setState(state => ({ ...state, ...changes }));
    const change = (amount, problem) => {
      Object.assign(held, { amount, problem });
      set({ value: amount });
    };
    return (
      <>
        <AmountField label="Paid" {...{ value, currency, ...props }} onChange={change} />
        <ActionButton label="USD" onPress={() => set({ currency: 'USD' })} />
        <ActionButton label="UZS" onPress={() => set({ currency: 'UZS' })} />
        <ActionButton label="Five dollars" onPress={() => set({ currency: 'USD', value: 500 })} />
      </>
    );
  };
  renderWidget(<Page />);
  return held;
};

test('the 000 key makes thousands of so’m, in a field with no label too', () => {
  const held = renderField({ compact: true });
  expect(screen.queryByText('Paid')).toBeNull();
  type('1250');
  press('000');
  expect([held.amount, shown()]).toEqual([1_250_000, '1 250 000']);
});

test.each([
  ['20', 2000, '20.00'],
  ['12,5', 1250, '12.50'],
])('%s and then dollars is that many dollars', (typed, amount, text) => {
  const held = renderField();
  type(typed);
  press('USD');
  expect([held, shown()]).toEqual([{ amount, problem: undefined }, text]);
});

test('thousands of so’m stay in sight, with no value, until the user says what they are in dollars', () => {
  const held = renderField({ rate: 12_500 });
  type('20000');
  fireEvent(input(), 'blur');
  press('USD');
  expect(shown()).toBe('20 000');
  expect(held).toEqual({ amount: null, problem: expect.stringMatching(/typed as 20\s000\sso/) });
  expect(screen.getByText(held.problem)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '$20 000.00' })).toBeOnTheScreen();

  press('$1.60');
  expect([held, shown()]).toEqual([{ amount: 160, problem: undefined }, '1.60']);
  expect(screen.queryByText(/typed as/)).toBeNull();
});

test('going back to the currency that it was typed in brings the amount back', () => {
  const held = renderField();
  type('20000');
  press('USD');
  press('UZS');
  expect([held, shown()]).toEqual([{ amount: 20_000, problem: undefined }, '20 000']);
});

test('dollars do not become as many so’m unasked', () => {
  const held = renderField({ rate: 12_500 });
  press('USD');
  type('100');
  press('UZS');
  expect(held.amount).toBeNull();
  press("1 250 000 so'm");
  expect(held.amount).toBe(1_250_000);
});

test('a page that sets the amount along with the currency is not questioned', () => {
  renderField();
  type('20000');
  press('Five dollars');
  expect(shown()).toBe('5.00');
  expect(screen.queryByText(/typed as/)).toBeNull();
});
