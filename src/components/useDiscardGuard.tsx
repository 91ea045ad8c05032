import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

interface DiscardGuard {
  /** Render this in the screen. */
  discardDialog: ReactElement | null;
  /** Call after saving, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before a back button or gesture leaves a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const discardDialog = blockedAction && (
    <DiscardDialog
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, allowLeaving: () => void (isLeavingAllowed.current = true) };
}
