import assert from 'node:assert/strict';

import { isInput } from './native/textInputs.js';
import { flatten } from './native/views.js';

const GLANCE_MS = 50;
const PATIENCE_MS = 20_000;
// Longer than a page's slide, and than the guard against double taps.
const AFTER_TAP_MS = 600;
const THUMB_KEY_MS = 120;
const SCANNER_KEY_MS = 4;

const isWindow = ({ name }) => /ModalHostView|FullWindowOverlay/.test(name);
const isHidden = ({ props }) =>
  props.display === 'none' ||
  props.activityState === 0 ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';
const isUntouchable = node => isHidden(node) || node.props.pointerEvents === 'none';

const textOf = node =>
  node.name === 'RCTRawText' ? node.props.text : node.children.map(textOf).join('');
const plain = (text = '') => text.replace(/\s/g, ' ');
const matches = (name, text) => (name instanceof RegExp ? name.test(text) : name === text);

/** What a person does with a phone, and sees on it. Controls go by their test id or spoken label. */
export const handsOn = phone => {
  const { pass } = phone.timeline;

  const onTop = isLeftOut => {
    const all = flatten(phone.views.roots, isLeftOut);
    const window = all.findLast(isWindow);
    return window ? flatten([window], isLeftOut) : all;
  };
  const screenText = () =>
    plain(
      onTop(isHidden)
        .filter(({ name }) => name === 'RCTText')
        .map(textOf)
        .join(' | ')
    );
  const controls = () =>
    onTop(isUntouchable).filter(
      node =>
        node.name !== 'RCTText' &&
        (isInput(node) || node.props.accessible) &&
        !node.props.accessibilityState?.disabled
    );
  const labelOf = node => plain(node.props.accessibilityLabel ?? textOf(node));
  const control = name =>
    controls().findLast(node => node.props.testID === name || matches(name, labelOf(node)));

  const until = async (what, look) => {
    for (let waited = 0; waited < PATIENCE_MS; waited += GLANCE_MS) {
      assert(phone.faults.length === 0, phone.faults.join('\n'));
      const found = await look();
      if (found) return found;
      await pass(GLANCE_MS);
    }
    const labels = controls().map(labelOf).join(' | ');
    return assert.fail(`Waited in vain for ${what}\nText: ${screenText()}\nControls: ${labels}`);
  };
  const find = name => until(name, () => control(name));

  const tap = async name => {
    await find(name);
    await pass(GLANCE_MS);
    const node = await find(name);
    const { events, inputs } = phone.views;
    const touch = {
      identifier: 0,
      target: node.tag,
      pageX: 1,
      pageY: 1,
      timestamp: phone.timeline.now(),
    };
    events.send(node, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    if (isInput(node)) inputs.touch(node);
    events.send(node, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    await pass(AFTER_TAP_MS);
  };

  const keys = async (text, keyMs = THUMB_KEY_MS) => {
    for (const key of text) {
      phone.views.inputs.press(key);
      await pass(keyMs);
    }
    await pass(AFTER_TAP_MS);
  };

  return {
    pass,
    until,
    screenText,
    control,
    find,
    tap,
    keys,
    see: text => until(text, () => screenText().match(text)),
    valueOf: async name => plain((await find(name)).props.text),
    /** Replaces an input's text, as a paste does. */
    fill: async (name, text) => {
      await tap(name);
      phone.views.inputs.selectAll();
      await keys([text]);
    },
    /** A keyboard scanner's codes, each with its Enter, and no pause between them. */
    scan: (codes, keyMs = SCANNER_KEY_MS) => keys(codes.map(code => `${code}\n`).join(''), keyMs),
    open: async (screen, params) => {
      const navigation = phone.react.navigation();
      const { routeNames } = navigation.getRootState();
      if (routeNames.includes(screen)) navigation.navigate(screen, params);
      else navigation.navigate(routeNames[0], { screen, params }, { pop: true });
      await pass(AFTER_TAP_MS);
    },
  };
};
