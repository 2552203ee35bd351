import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToDiscard } from '../components/common/Confirm';

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void askToDiscard().then(agreed => agreed && navigation.dispatch(data.action));
  });
}
