/**
 * Converts the promise of a native method to `{ ok }`.
 * A success has the resolved value under `valueKey`. With `defaultReason`, a failure has a `reason`: the rejection
 * code if `reasons` lists it, otherwise `defaultReason`.
 */
export async function toResult(promise, { valueKey, reasons = [], defaultReason } = {}) {
  try {
    const value = await promise;
    return valueKey ? { ok: true, [valueKey]: value } : { ok: true };
  } catch (error) {
    const reason = reasons.includes(error.code) ? error.code : defaultReason;
    return reason ? { ok: false, reason } : { ok: false };
  }
}
