import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back any way of leaving a screen with unsaved changes until the user confirms. */
export default function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    isSaved.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  return {
    isAsking: blockedAction !== null,
    confirmLeave: () => navigation.dispatch(blockedAction),
    cancelLeave: () => setBlockedAction(null),
    /** Goes back without asking, and only once however often it is called. */
    leaveAfterSave() {
      if (!isSaved.current) {
        isSaved.current = true;
        navigation.goBack();
      }
    },
  };
}
