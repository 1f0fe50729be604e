import { useUnsentMessages } from '../../hooks/useChat';
import { useSignOut } from '../../hooks/useSession';
import { formatCount } from '../../league/text';
import { AppText, Button, Notice, SheetTrigger } from '../ui';

function SignOutPanel() {
  const unsentCount = useUnsentMessages().length;
  const signOut = useSignOut();
  return (
    <>
      <AppText>This phone stops getting your notifications and forgets your offline data.</AppText>
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unsentCount, 'unsent message')} will be lost`}
        />
      )}
      <Button
        label="Sign out of this phone"
        variant="danger"
        isBusy={signOut.isPending}
        onPress={signOut.run}
      />
    </>
  );
}

export default function SignOutTrigger(controlProps) {
  return (
    <SheetTrigger {...controlProps} sheetTitle="Sign out?" renderPanel={() => <SignOutPanel />} />
  );
}
