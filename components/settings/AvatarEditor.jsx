import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useImageUpload } from '../../hooks/useImageUpload';
import { useActionCaller } from '../../hooks/useRequest';
import { useProfile } from '../../hooks/useSession';
import { ActionButton, Avatar, Button, UploadStatus } from '../ui';

export default function AvatarEditor() {
  const profile = useProfile();
  const callServer = useActionCaller();
  const upload = useImageUpload(([{ imageId }]) => callServer('setAvatar', { imageId }));
  return (
    <>
      <View style={tw`flex-row items-center gap-4`}>
        <Avatar player={profile} size={88} />
        <View style={tw`flex-1`}>
          <Button
            label="Change picture"
            icon="camera"
            variant="secondary"
            isCompact
            isBusy={upload.isPending}
            onPress={() => upload.run(1)}
          />
          {profile.avatarUrl && (
            <ActionButton
              label="Remove picture"
              variant="link"
              action="setAvatar"
              input={{ imageId: null }}
            />
          )}
        </View>
      </View>
      <UploadStatus upload={upload} />
    </>
  );
}
