import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

type LeaveConfirmation = {
  isConfirming: boolean;
  openConfirmation(): void;
  closeConfirmation(): void;
  /** Removes the screen through `action`, without a confirmation. */
  leaveScreen(action: NavigationAction): void;
};

/** While `hasUnsavedData`, the header's Back, Android's Back and the iOS swipe ask first. */
export function useLeaveConfirmation(hasUnsavedData: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedData && leaveAction === null, () => setIsConfirming(true));

  // Dispatched after the render that disables `usePreventRemove`.
  useEffect(() => {
    if (leaveAction !== null) navigation.dispatch(leaveAction);
  }, [navigation, leaveAction]);

  return {
    isConfirming,
    openConfirmation: () => setIsConfirming(true),
    closeConfirmation: () => setIsConfirming(false),
    // A screen lower in the stack may block `action`, so this can run more than once.
    leaveScreen(action) {
      setIsConfirming(false);
      setLeaveAction(action);
    },
  };
}
