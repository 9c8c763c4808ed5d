import { useState } from 'react';

import { Dialog } from '../components/base/Dialog';
import { Toast } from '../components/base/Toast';
import { BottomBarContext } from '../components/layout/BottomBar';
import { useFeedbackStore } from '../stores/storeHooks';

/** Shows the current toast and dialog above the routes in `children`. */
export function FeedbackLayer({ DialogContainer, children }) {
  const { toast, hideToast, dialog, isDialogVisible, closeDialog } = useFeedbackStore((state) => state);
  const [bottomBar, setBottomBar] = useState(null);
  return (
    <>
      <BottomBarContext value={setBottomBar}>{children}</BottomBarContext>
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          isError={toast.isError}
          bottomOffset={bottomBar?.height ?? 0}
          onDismiss={hideToast}
        />
      )}
      {/* The key remounts the container: react-native-dialog stays hidden if it is shown again while it fades out. */}
      {dialog && (
        <Dialog
          key={dialog.id}
          Container={DialogContainer}
          isVisible={isDialogVisible}
          content={dialog}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
