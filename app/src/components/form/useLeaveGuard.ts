import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { warnBeforeUnload } from '@/platform/unload';
import { confirmDiscard } from './confirmDiscard';

/** Asks before a screen with unsaved text is left. `FormSheet` does this by itself. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  useEffect(() => (unsaved ? warnBeforeUnload() : undefined), [unsaved]);
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((leave) => leave && navigation.dispatch(data.action));
  });
}
