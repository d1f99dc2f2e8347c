import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionButton } from '../../src/widgets/ActionButton.js';
import { AmountField } from '../../src/widgets/fields/AmountField.js';
import { PickerField } from '../../src/widgets/fields/PickerField.js';
import { RecordList } from '../../src/widgets/list/RecordList.js';
import { useToast } from '../../src/widgets/overlay/useToast.js';
import { QuantityStepper } from '../../src/widgets/QuantityStepper.js';
import { renderWidget } from '../support/renderWidget.js';

const button = name => screen.getByRole('button', { name });

const renderControlled = (Control, { initial = null, ...props }) => {
  const held = {};
  const Holder = () => {
    const [value, setValue] = useState(initial);
    const change = next => {
      held.value = next;
      setValue(next);
    };
    return (
      <>
        <Control {...props} value={value} onChange={change} />
        <ActionButton label="Set to 7" onPress={() => change(7)} />
      </>
    );
  };
  renderWidget(<Holder />);
  return held;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('two taps in one frame run an action once, and it can run again when it ends', async () => {
  let finish;
  const action = jest.fn(() => new Promise(resolve => (finish = resolve)));
  renderWidget(<ActionButton label="Pay" onPress={action} />);
  const pay = button('Pay');

  act(() => {
    fireEvent.press(pay);
    fireEvent.press(pay);
  });
  expect(action).toHaveBeenCalledTimes(1);
  expect(pay).toBeBusy();

  await act(async () => finish());
  fireEvent.press(pay);
  expect(action).toHaveBeenCalledTimes(2);
});

test('a toast offers its action once, and goes by itself', () => {
  const undo = jest.fn();
  const Remover = () => {
    const toast = useToast();
    const remove = () => toast('Removed', { action: { label: 'Undo', onPress: undo } });
    return <ActionButton label="Remove" onPress={remove} />;
  };
  renderWidget(<Remover />);

  fireEvent.press(button('Remove'));
  fireEvent.press(button('Undo'));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();

  fireEvent.press(button('Remove'));
  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByText('Removed')).toBeNull();
});

describe('the quantity stepper', () => {
  const enter = text => {
    const input = screen.getByLabelText('Cable');
    fireEvent.changeText(input, text);
    act(() => {
      fireEvent(input, 'submitEditing');
      fireEvent(input, 'blur');
    });
  };

  test('steps exactly, and never down to 0', () => {
    const held = renderControlled(QuantityStepper, { label: 'Cable', unit: 'm', initial: 1.1 });
    fireEvent.press(button('Decrease: Cable'));
    expect(held.value).toBe(0.1);
    expect(screen.queryByRole('button', { name: 'Decrease: Cable' })).toBeNull();
  });

  test('holding repeats until it is let go or reaches the limit', () => {
    const held = renderControlled(QuantityStepper, { label: 'Cable', initial: 1 });
    const hold = (name, repeats) => {
      fireEvent(button(name), 'longPress');
      for (let step = 0; step < repeats; step += 1) act(() => jest.advanceTimersByTime(110));
    };

    hold('Increase: Cable', 3);
    fireEvent(button('Increase: Cable'), 'pressOut');
    act(() => jest.advanceTimersByTime(1000));
    expect(held.value).toBe(5);

    hold('Decrease: Cable', 20);
    expect(held.value).toBe(1);
    fireEvent.press(button('Increase: Cable'));
    act(() => jest.advanceTimersByTime(1000));
    expect(held.value).toBe(2);
  });

  test('commits typed text, and refuses a fraction of a piece with the reason', () => {
    const onRefused = jest.fn();
    const held = renderControlled(QuantityStepper, { label: 'Cable', initial: 1, onRefused });
    enter('12');
    enter('0,5');
    expect(held.value).toBe(12);
    expect(onRefused.mock.calls).toEqual([[{ text: '0,5', reason: 'wholeOnly' }]]);
  });

  test('hands a scanned code over once, and keeps the quantity', () => {
    const onTyped = jest.fn(() => true);
    renderControlled(QuantityStepper, { label: 'Cable', initial: 2, onTyped });
    enter('4780000123454');
    expect(onTyped.mock.calls).toEqual([['4780000123454']]);
    expect(screen.getByLabelText('Cable')).toHaveDisplayValue('2');
  });
});

describe('the amount field', () => {
  const input = () => screen.getByLabelText('Price');

  test("groups the digits as they are typed, and follows the page's value", () => {
    const held = renderControlled(AmountField, { label: 'Price', currency: 'USD' });
    fireEvent.changeText(input(), '1250,5');
    expect(held.value).toBe(125050);
    expect(input().props.value).toBe('1\u00a0250,5');

    fireEvent(input(), 'blur');
    expect(input().props.value).toBe('1\u00a0250.50');
    fireEvent.press(button('Set to 7'));
    expect(input().props.value).toBe('0.07');
  });

  test('keeps text that reads two ways, gives no value, and says why when typing stops', () => {
    const held = renderControlled(AmountField, { label: 'Price', currency: 'USD', initial: 100 });
    fireEvent.changeText(input(), '1,250');
    expect(held.value).toBeNull();
    expect(screen.queryByText(/two ways/)).toBeNull();

    fireEvent(input(), 'blur');
    expect(input().props.value).toBe('1,250');
    expect(screen.getByText(/two ways/)).toBeOnTheScreen();
  });
});

test('a long picker is searched in either script', () => {
  const names = ['Andijon', 'Buxoro', 'Jizzax', 'Namangan', 'Navoiy', 'Nukus', 'Qarshi', 'Termiz'];
  const options = names.map(label => ({ value: label, label }));
  const held = renderControlled(PickerField, { label: 'Town', options });

  fireEvent.press(button('Town: Choose'));
  fireEvent.changeText(screen.getByLabelText('Search'), 'нукус');
  expect(screen.queryByText('Andijon')).toBeNull();
  fireEvent.press(button('Nukus'));

  expect(held.value).toBe('Nukus');
  expect(button('Town: Nukus')).toBeOnTheScreen();
});

describe('the record list', () => {
  const items = [
    { id: 1, name: 'kettle', qty: 10 },
    { id: 2, name: 'Phone', qty: 9, pending: true },
    { id: 3, name: 'Cable', qty: 100 },
  ];
  const columns = [
    { key: 'name', title: 'Name', text: item => item.name, sortBy: item => item.name },
    { key: 'qty', title: 'Qty', text: item => String(item.qty), sortBy: item => item.qty },
  ];

  test('marks a pending row, and opens the row that is tapped', () => {
    const open = jest.fn();
    renderWidget(<RecordList items={items} columns={columns} onPressItem={open} />);
    fireEvent.press(button('Phone, 9, Pending'));
    expect(open).toHaveBeenCalledWith(items[1]);
  });

  test('sorts names without case and numbers as numbers, both ways', () => {
    renderWidget(<RecordList items={items} columns={columns} />);
    const order = () =>
      screen.UNSAFE_getByProps({ refreshing: false }).props.data.map(row => row.id);

    fireEvent.press(button('Sort by Name'));
    expect(order()).toEqual([3, 1, 2]);
    fireEvent.press(button('Sort by Qty'));
    expect(order()).toEqual([2, 1, 3]);
    fireEvent.press(button('Sort by Qty'));
    expect(order()).toEqual([3, 1, 2]);
  });

  test('with no rows it is loading, failed with a retry, or empty', () => {
    const reload = jest.fn();
    const list = props => (
      <RecordList
        items={[]}
        columns={columns}
        empty={{ text: 'No goods' }}
        onRefresh={reload}
        {...props}
      />
    );
    renderWidget(list({ loading: true }));
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    screen.rerender(list({ errorText: 'No connection' }));
    expect(screen.queryByText('No goods')).toBeNull();
    fireEvent.press(button('Try again'));
    expect(reload).toHaveBeenCalledTimes(1);

    screen.rerender(list());
    expect(screen.getByText('No goods')).toBeOnTheScreen();
  });
});
