import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask } from '@/components/sheets/ask';

interface LeaveGuard {
  /** Goes back without a question, once the form is saved. */
  leave: () => void;
  /** A saved form can still be tapped while it slides away. */
  hasLeft: () => boolean;
}

/** Leaving a changed form asks first, by any route. */
export function useLeaveGuard(isChanged: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isChanged, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await ask({
        title: 'Discard your changes?',
        icon: 'edit-3',
        message: 'What you entered here has not been saved.',
        answers: ['Discard'],
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return {
    leave() {
      isSaved.current = true;
      navigation.goBack();
    },
    hasLeft: () => isSaved.current,
  };
}
