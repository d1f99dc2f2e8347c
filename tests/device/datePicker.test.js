import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CalendarPicker } from '../../src/device/CalendarPicker.js';

jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: key => key, i18n: { language: 'en' } }),
}));

// In any zone but UTC, one of these two falls on another day in UTC.
const EDGES_OF_THE_DAY = [new Date(2028, 1, 29, 0, 5), new Date(2028, 1, 29, 23, 55)];

const picker = props => <CalendarPicker label="Start date" value="2027-12-31" {...props} />;

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test.each(EDGES_OF_THE_DAY)('%p is given as its local day, once confirmed', async instant => {
    const onChange = jest.fn();
    render(picker({ onChange }));

    fireEvent(screen.getByTestId('calendar'), 'change', {
      nativeEvent: { timestamp: instant.getTime() },
    });
    expect(onChange).not.toHaveBeenCalled();

    fireEvent.press(await screen.findByRole('button', { name: 'choose' }));
    expect(onChange.mock.calls).toEqual([['2028-02-29']]);
  });
});

describe('on Android', () => {
  test.each(EDGES_OF_THE_DAY)(
    'the dialog opens once, and %p is given as its local day',
    instant => {
      jest.replaceProperty(Platform, 'OS', 'android');
      const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
      jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation(() => {});
      const onChange = jest.fn();
      const { rerender, unmount } = render(picker({ onChange: () => {} }));
      rerender(picker({ onChange }));

      expect(open).toHaveBeenCalledTimes(1);
      const [[dialog]] = open.mock.calls;
      expect(dialog.value.toDateString()).toBe('Fri Dec 31 2027');
      dialog.onValueChange({}, instant);
      expect(onChange.mock.calls).toEqual([['2028-02-29']]);

      unmount();
      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(1);
    }
  );
});
