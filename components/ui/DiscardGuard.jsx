import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import DiscardSheet from './DiscardSheet';

/** Asks before a screen with unsaved form input is closed. A submit in progress may navigate. */
export default function DiscardGuard({ form }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !form.isPending, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return <DiscardSheet onDiscard={discardChanges} onClose={() => setBlockedAction(null)} />;
}
