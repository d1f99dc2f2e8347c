const PERFORMED_WORK = 1;
/** Function, class, forwardRef and memo components. */
const COMPONENT_TAGS = [0, 1, 11, 15];

function* fibersFrom(first, descends = () => true) {
  const waiting = [first];
  for (const fiber of waiting) {
    yield fiber;
    if (!descends(fiber)) continue;
    for (let { child } = fiber; child; child = child.sibling) waiting.push(child);
  }
}

const hasNewChildren = fiber => fiber.child !== fiber.alternate?.child;

/** Watches React as its DevTools do, to count renders and to reach the navigator. */
export const watchFibers = ({ global }) => {
  let root;
  const watch = {
    renders: 0,
    commits: 0,
    navigation: () =>
      [...fibersFrom(root.current)].find(fiber => fiber.ref?.current?.getRootState)?.ref.current,
  };
  global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_renderer, committed) => {
      root = committed;
      watch.commits += 1;
      for (const { tag, flags } of fibersFrom(root.current, hasNewChildren)) {
        if (COMPONENT_TAGS.includes(tag) && flags & PERFORMED_WORK) watch.renders += 1;
      }
    },
  };
  return watch;
};
