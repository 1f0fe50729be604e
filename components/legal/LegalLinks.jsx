import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { View } from 'react-native';
import { PATHS } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { useServices } from '../../context/services';
import { copyText } from '../../utils/clipboard';
import { Button, Menu, SheetTrigger } from '../ui';

export default function LegalLinks() {
  const { name, supportEmail } = useServices().operator;
  const supportOptions = [
    {
      icon: 'mail',
      label: 'Send an email',
      description: supportEmail,
      onSelect: () => openURL(`mailto:${supportEmail}`),
    },
    { icon: 'copy', label: 'Copy the address', onSelect: () => copyText(supportEmail) },
  ];
  return (
    <View style={tw`flex-row flex-wrap justify-center gap-x-3`}>
      <Button label="Terms" variant="link" onPress={() => router.push(PATHS.terms)} />
      <Button label="Privacy" variant="link" onPress={() => router.push(PATHS.privacy)} />
      <SheetTrigger
        label="Support"
        variant="link"
        sheetTitle={`Contact ${name}`}
        renderPanel={(close) => <Menu options={supportOptions} onClose={close} />}
      />
    </View>
  );
}
