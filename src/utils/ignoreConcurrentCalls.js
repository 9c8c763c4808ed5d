/** Wraps the async `command` so that a call during an earlier one, such as a double press, resolves to null. */
export function ignoreConcurrentCalls(command) {
  let isRunning = false;
  return async (...args) => {
    if (isRunning) return null;
    isRunning = true;
    try {
      return await command(...args);
    } finally {
      isRunning = false;
    }
  };
}
