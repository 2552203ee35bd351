import { t } from 'i18next';
import { askToConfirm } from '../common/Confirm';

/** A sheet is easily closed by accident, so what was typed in it is not lost without a question. */
export async function closeUnlessEdited(isEdited: boolean, close: () => void): Promise<void> {
  const question = {
    title: t('common.discardTitle'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  };
  if (!isEdited || (await askToConfirm(question))) close();
}
