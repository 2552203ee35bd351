import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { askToConfirm } from '../components/common/Confirm';

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void askToConfirm({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    }).then(agreed => agreed && navigation.dispatch(data.action));
  });
}
