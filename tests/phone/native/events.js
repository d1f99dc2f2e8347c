import { FRAME_MS } from './runtime.js';

const DEFAULT = 0;
const DISCRETE = 1;

/** The views' events, handed over a frame's worth at a time, as EventQueue.cpp does. */
export const createEventQueue = runtime => {
  const queue = [];
  let dispatch;
  let priority = DEFAULT;
  let isStalled = false;

  const flush = () => {
    if (isStalled) return;
    for (const { node, type, payload, isDiscrete = true } of queue.splice(0)) {
      priority = isDiscrete ? DISCRETE : DEFAULT;
      dispatch(node.fiber, type, { target: node.tag, ...payload });
    }
    priority = DEFAULT;
  };

  return {
    /** An event that `coalesces` replaces its like, if that is the view's last one in the queue. */
    send: (node, type, payload, { coalesces, isDiscrete } = {}) => {
      const last = queue.findLast(event => event.node.tag === node.tag);
      if (queue.length === 0) runtime.later(flush, FRAME_MS);
      if (coalesces && last?.type === type) last.payload = payload;
      else queue.push({ node, type, payload, isDiscrete });
    },
    /** Holds all events for a while, as when JavaScript is busy. */
    stall: ms => {
      isStalled = true;
      runtime.later(() => {
        isStalled = false;
        flush();
      }, ms);
    },
    binding: {
      registerEventHandler: handler => (dispatch = handler),
      unstable_DefaultEventPriority: DEFAULT,
      unstable_DiscreteEventPriority: DISCRETE,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      unstable_getCurrentEventPriority: () => priority,
    },
  };
};
