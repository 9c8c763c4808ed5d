import { createStore } from 'zustand';

/** Holds the one toast and the one dialog that the app shows at a time. */
export function createFeedbackStore() {
  let nextId = 0;
  let resolveDialog = () => {};

  return createStore((set, get) => ({
    toast: null,
    // The content outlives `isDialogVisible`, because the dialog still renders while it fades out.
    dialog: null,
    isDialogVisible: false,

    showToast: (message, { isError = false } = {}) => set({ toast: { id: nextId++, message, isError } }),
    hideToast: () => set({ toast: null }),

    /** Shows { icon, title, message, confirmLabel, cancelLabel, isDestructive }. Resolves to true if it is confirmed. */
    showDialog(dialog) {
      get().closeDialog(false);
      set({ dialog: { ...dialog, id: nextId++ }, isDialogVisible: true });
      return new Promise((resolve) => {
        resolveDialog = resolve;
      });
    },

    closeDialog(isConfirmed) {
      set({ isDialogVisible: false });
      resolveDialog(isConfirmed);
    },
  }));
}
