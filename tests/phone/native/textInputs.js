export const isInput = node => node.name.includes('TextInput');

/**
 * The native text inputs. Each owns its text and counts its edits, and ignores what JavaScript sets
 * unless that has heard of them all.
 */
export const createTextInputs = (phone, events) => {
  const isAndroid = phone.platform === 'android';
  let inputs = new Map();
  let focused = null;

  const tell = (input, type, options) => {
    const { node, text, eventCount, start, end } = input;
    events.send(node, type, { text, eventCount, selection: { start, end } }, options);
  };

  const blur = input => {
    if (!input || input !== focused) return;
    focused = null;
    tell(input, 'topBlur');
  };

  const focus = (input, { isCommand } = {}) => {
    if (input === focused) return;
    blur(focused);
    focused = input;
    const selects = input.node.props.selectTextOnFocus && (isAndroid || isCommand);
    Object.assign(input, { start: selects ? 0 : input.text.length, end: input.text.length });
    tell(input, 'topFocus');
  };

  const setTextAndSelection = (input, eventCount, text, start = -1, end = -1) => {
    if (eventCount !== input.eventCount) return;
    if (typeof text === 'string' && text !== input.text) {
      Object.assign(input, { text, start: text.length, end: text.length });
    }
    if (start >= 0) Object.assign(input, { start, end });
  };

  const COMMANDS = { blur, setTextAndSelection, focus: input => focus(input, { isCommand: true }) };

  const mounted = node => {
    const known = inputs.get(node.tag);
    const input = Object.assign(known ?? { text: '', eventCount: 0, start: 0, end: 0 }, { node });
    setTextAndSelection(input, node.props.mostRecentEventCount, node.props.text);
    if (!known && node.props.autoFocus) focus(input);
    return [node.tag, input];
  };

  return {
    mount: nodes => {
      inputs = new Map(nodes.map(mounted));
      if (!inputs.has(focused?.node.tag)) focused = null;
    },
    obey: (node, name, args) =>
      inputs.has(node.tag) && COMMANDS[name](inputs.get(node.tag), ...args),
    touch: node => focus(inputs.get(node.tag)),
    leave: () => blur(focused),
    focused: () => focused,
    selectAll: () => Object.assign(focused, { start: 0, end: focused.text.length }),
    /** A key for whichever input has the focus. With none, it is lost. */
    press: key => {
      if (!focused) return;
      const { node, text, start, end } = focused;
      if (key === '\n') {
        tell(focused, 'topSubmitEditing');
        if (node.props.submitBehavior === 'blurAndSubmit') blur(focused);
        return;
      }
      focused.text = text.slice(0, start) + key + text.slice(end);
      focused.start = focused.end = start + key.length;
      focused.eventCount += 1;
      tell(focused, 'topChange', { coalesces: isAndroid });
    },
  };
};
