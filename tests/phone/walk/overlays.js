import assert from 'node:assert/strict';

import { flatten } from '../native/views.js';

export const OVERLAYS = {
  "a day is chosen in the system's calendar": async ({ phone, open, tap, find }) => {
    const timestamp = new Date(2027, 2, 3, 12).getTime();
    await open('SalesHistory');
    await tap('Dates');
    await tap(/^From: /);
    if (phone.platform === 'android') {
      phone.endDateDialog({ action: 'dateSetAction', timestamp });
    } else {
      const calendar = flatten(phone.views.roots).find(node => node.props.testID === 'calendar');
      phone.views.events.send(calendar, 'topChange', { timestamp });
      await tap('Choose');
    }
    await find('From: 03.03.2027');
  },

  "a sheet does not open under the page's keyboard": async ({ phone, tap }) => {
    await tap(/IMEI/);
    const search = phone.views.inputs.focused();
    await tap(/^Sync: /);
    assert.notEqual(phone.views.inputs.focused(), search);
    await tap('Close');
  },

  'Setup draws the QR code for another phone': async ({ phone, open, tap, until }) => {
    await open('Setup');
    await tap(/^Add a phone/);
    await until('the code', () =>
      flatten(phone.views.roots).some(({ props }) => props.d?.includes('h1v1'))
    );
    await tap('Close');
  },
};
