import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../feedback';
import type { AppForm } from './use-app-form';

/** Returns a function that runs `leaveForm`, after a confirmation if the form has unsaved edits. */
export function useConfirmDiscard<Values extends FieldValues>(
  form: AppForm<Values>,
): (leaveForm: () => void) => Promise<void> {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { isDirty } = form.formState;

  return async (leaveForm) => {
    const confirmation = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    };
    if (!isDirty || form.isSaved() || (await confirmAction(confirmation))) {
      leaveForm();
    }
  };
}

/** Asks before the back button or the back gesture leaves a screen whose form has unsaved edits. */
export function useDiscardGuard<Values extends FieldValues>(form: AppForm<Values>): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(form);
  usePreventRemove(form.formState.isDirty, ({ data }) => {
    void confirmDiscard(() => navigation.dispatch(data.action));
  });
}
