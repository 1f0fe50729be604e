import AvatarEditor from '../../components/settings/AvatarEditor';
import {
  ChipGroup,
  DiscardGuard,
  FormControl,
  Screen,
  ScrollBody,
  SubmitButton,
  TextField,
} from '../../components/ui';
import { updateProfile } from '../../firebase/writes/players';
import { useAccountWrite } from '../../hooks/useRequest';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useProfile } from '../../hooks/useSession';
import { LIMITS } from '../../league/limits';
import { PLATFORMS, profileDetailsSchema } from '../../league/schemas/accounts';
import { goBack } from '../../utils/navigation';

const PLATFORM_OPTIONS = [
  ...PLATFORMS.map((value) => ({ value, label: value })),
  { value: null, label: 'None' },
];

export default function EditProfileScreen() {
  const { bio, platform, inGameId } = useProfile();
  const form = useRequestForm({
    schema: profileDetailsSchema,
    defaultValues: { bio, platform, inGameId: inGameId ?? '' },
    sendRequest: useAccountWrite(updateProfile),
    onSuccess: () => goBack(),
  });
  return (
    <Screen title="Edit profile">
      <ScrollBody>
        <AvatarEditor />
        <TextField
          form={form}
          name="bio"
          label="Bio"
          hint={`Up to ${LIMITS.bioLength.max} characters.`}
          multiline
        />
        <FormControl
          as={ChipGroup}
          form={form}
          name="platform"
          heading="Platform"
          options={PLATFORM_OPTIONS}
        />
        <TextField
          form={form}
          name="inGameId"
          label="In-game ID"
          hint="Opponents see it on your matches, so that they can invite you."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SubmitButton form={form} label="Save profile" />
      </ScrollBody>
      <DiscardGuard form={form} />
    </Screen>
  );
}
