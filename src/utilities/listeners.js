/** A set of callbacks. `subscribe` returns the function that removes its callback. */
export const createListeners = () => {
  const callbacks = new Set();
  return {
    subscribe: callback => {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    notify: (...values) => [...callbacks].forEach(callback => callback(...values)),
  };
};
