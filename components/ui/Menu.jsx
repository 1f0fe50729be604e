import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useRequest } from '../../hooks/useRequest';
import AppText from './AppText';
import ListRow from './ListRow';
import Notice from './Notice';

/**
 * Options inside a sheet; falsy ones are skipped. An option has either `onSelect`, which may be
 * async, or `renderPanel`, which replaces the menu: iOS can't present a modal while another closes.
 */
export default function Menu({ options, onClose }) {
  const [panelOption, setPanelOption] = useState(null);
  const selection = useRequest((option) => option.onSelect(), {
    onSuccess: onClose,
    onError: null,
  });

  if (panelOption) {
    return (
      <>
        <AppText variant="eyebrow">{panelOption.label}</AppText>
        {panelOption.renderPanel()}
      </>
    );
  }
  return (
    <>
      <View style={tw`-mx-4`}>
        {options.filter(Boolean).map((option) => (
          <ListRow
            key={option.key ?? option.label}
            icon={option.icon}
            tone={option.tone}
            title={option.label}
            subtitle={
              selection.isPending && selection.input.label === option.label
                ? 'Working…'
                : option.description
            }
            onPress={() => (option.renderPanel ? setPanelOption(option) : selection.run(option))}
          />
        ))}
      </View>
      {selection.errorMessage && <Notice tone="danger" message={selection.errorMessage} />}
    </>
  );
}
