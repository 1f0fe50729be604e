import { router } from 'expo-router';
import { View } from 'react-native';
import { getPlayerPath } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { describeRow } from '../../utils/tableText';
import { AppText, Icon, Touchable } from '../ui';
import FormGuide from './FormGuide';
import { COLUMNS, MAX_CELL_FONT_SCALE, ZONES } from './tableLayout';

export default function StandingRow({ row, position, isOwn }) {
  const zone = ZONES[row.zone];
  return (
    <Touchable
      aria-label={describeRow(row, position)}
      onPress={() => router.push(getPlayerPath(row.userId))}
      style={tw.style(
        'min-h-12 flex-row items-center border-t border-gray-100 py-1.5 pr-1.5',
        zone?.backgroundClass,
      )}
    >
      {isOwn && <View style={tw`absolute bottom-0 left-0 top-0 w-1 bg-green-700`} />}
      <View style={tw`w-8 items-center`}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {position}
        </AppText>
        {zone && <Icon name={zone.icon} size={12} color={zone.color} />}
      </View>
      <View style={tw`flex-1 gap-0.5`}>
        <AppText
          variant="label"
          color={isOwn ? 'green-800' : 'gray-900'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={tw`leading-4`}
        >
          {row.gamerTag}
          {!row.isActive && <AppText variant="meta"> (left)</AppText>}
        </AppText>
        {row.form !== '' && <FormGuide form={row.form} />}
      </View>
      {COLUMNS.map(({ heading, width, isTotal, formatCell }) => (
        <AppText
          key={heading}
          variant={isTotal ? 'heading' : 'body'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={tw.style('text-center', isTotal ? 'text-[14px]' : 'text-[13px]', { width })}
        >
          {formatCell(row)}
        </AppText>
      ))}
    </Touchable>
  );
}
