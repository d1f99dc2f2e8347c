import { createEventQueue } from './events.js';
import { FRAME_MS, inert } from './runtime.js';
import { createTextInputs, isInput } from './textInputs.js';

export const SCREEN = { width: 360, height: 780, scale: 2, fontScale: 1 };
const INSETS = { top: 24, bottom: 16, left: 0, right: 0 };
const ROW_HEIGHT = 60;
const PAGE_HEIGHT = 600;
const HOLDS_TEXT = /^RCT(Virtual)?Text$|TextInput/;

// There is no layout. A list needs only that its rows, which it places itself, are lower than it.
const heightOf = node => (node?.props?.position === 'absolute' ? ROW_HEIGHT : PAGE_HEIGHT);
const boxOf = node => [0, 0, SCREEN.width, heightOf(node)];

export const MEASURING = {
  measure: (node, give) => give(...boxOf(node), 0, 0),
  measureInWindow: (node, give) => give(...boxOf(node)),
  measureLayout: (node, _parent, _fail, give) => give(...boxOf(node)),
  getBoundingClientRect: boxOf,
};

/** Nodes and all below them, in order, less the branches that `isLeftOut`. */
export const flatten = (nodes, isLeftOut = () => false, found = []) => {
  for (const node of nodes.filter(each => !isLeftOut(each))) {
    found.push(node);
    flatten(node.children, isLeftOut, found);
  }
  return found;
};

/** Fabric's side of the renderer: the tree of native views, and what they tell JavaScript. */
export const createViews = (phone, runtime) => {
  const events = createEventQueue(runtime);
  const inputs = createTextInputs(phone, events);
  const views = { events, inputs, roots: [], made: 0, changed: 0 };
  const unplaced = [];

  const place = node => {
    const frame = { x: 0, y: 0, width: SCREEN.width, height: heightOf(node) };
    const send = (type, payload) => events.send(node, type, payload, { isDiscrete: false });
    if (node.props.onLayout) send('topLayout', { layout: frame });
    // Android's modal is a window of its own, which takes the keyboard.
    if (node.name === 'RCTModalHostView') inputs.leave();
    if (node.name === 'RNCSafeAreaProvider') send('topInsetsChange', { insets: INSETS, frame });
  };

  const withProps = (node, props) => {
    views.changed += 1;
    return { ...node, props: { ...node.props, ...props } };
  };

  runtime.global.__nativeComponentRegistry__hasComponent = () => true;
  runtime.global.nativeFabricUIManager = inert({
    ...events.binding,
    ...MEASURING,
    createNode: (tag, name, _root, props, fiber) => {
      views.made += name === 'RCTRawText' ? 0 : 1;
      unplaced.push({ tag, name, props: props ?? {}, fiber, children: [] });
      return unplaced.at(-1);
    },
    cloneNodeWithNewChildren: node => ({ ...node, children: [] }),
    cloneNodeWithNewProps: withProps,
    cloneNodeWithNewChildrenAndProps: (node, props) => withProps({ ...node, children: [] }, props),
    createChildSet: () => [],
    appendChildToSet: (set, node) => set.push(node),
    appendChild: (parent, child) => {
      if (child.name === 'RCTRawText' && !HOLDS_TEXT.test(parent.name)) {
        phone.faults.push(`Text outside a <Text>: "${child.props.text}"`);
      }
      parent.children.push(child);
    },
    completeRoot: (_root, nodes) => {
      views.roots = nodes;
      unplaced.splice(0).forEach(place);
      runtime.later(() => inputs.mount(flatten(nodes).filter(isInput)), FRAME_MS);
    },
    dispatchCommand: (node, name, args) => {
      if (isInput(node)) runtime.later(() => inputs.obey(node, name, args), FRAME_MS);
    },
  });

  return views;
};
