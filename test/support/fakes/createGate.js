/** Delays a fake's responses: `waitUntilOpen` resolves at once unless the gate is closed. */
export function createGate() {
  let opening = Promise.resolve();
  let resolveOpening = () => {};
  return {
    waitUntilOpen: () => opening,
    close() {
      opening = new Promise((resolve) => {
        resolveOpening = resolve;
      });
    },
    open: () => resolveOpening(),
  };
}
