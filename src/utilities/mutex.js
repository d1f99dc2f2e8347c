/** Returns `inTurn(task)`, which starts each task once those before it have ended. */
export const createMutex = () => {
  let last = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
};

/**
 * Wraps a task so that it never runs twice at once. Calls made during a run share the next run, so
 * each caller's promise is of a run that began after its call.
 */
export const oneAtATime = task => {
  const inTurn = createMutex();
  let upcoming = null;
  return () => {
    upcoming ??= inTurn(() => {
      upcoming = null;
      return task();
    });
    return upcoming;
  };
};
