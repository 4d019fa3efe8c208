import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDialogs } from '../dialogs';

/** Asks before the screen is left with unsaved work, unless `isSaving` says that a save is leaving. */
export function useLeaveGuard(unsaved: boolean, isSaving: () => boolean = () => false): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();

  usePreventRemove(unsaved, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSaving()) return leave();
    void dialogs
      .confirm({
        title: 'Leave without saving?',
        message: 'What you entered here will be lost.',
        cancel: 'Keep editing',
        confirm: 'Discard',
        danger: true,
      })
      .then((agreed) => agreed && leave());
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
