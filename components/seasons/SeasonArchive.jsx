import { useLocalSearchParams } from 'expo-router';
import range from 'lodash/range';
import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { getLastClosedSeasonNumber } from '../../league/seasons';
import SeasonTables from '../standings/SeasonTables';
import FixturesTab from '../tournaments/FixturesTab';
import { ChipGroup, ChipRow, EmptyState, ScrollBody, UnderlineTabs } from '../ui';

export default function SeasonArchive({ tournament }) {
  const lastClosedSeason = getLastClosedSeasonNumber(tournament);
  const [selectedSeason, setSelectedSeason] = useState(
    Number(useLocalSearchParams().season) || null,
  );
  const [selectedTab, setSelectedTab] = useState('Final tables');
  const seasonNumber = selectedSeason ?? lastClosedSeason;

  if (lastClosedSeason === 0) {
    return (
      <EmptyState
        icon="time"
        title="No past seasons"
        message="Tables, results and champions are kept here when a season closes."
      />
    );
  }
  const options = range(lastClosedSeason, 0, -1).map((value) => ({
    value,
    label: `Season ${value}`,
  }));
  return (
    <>
      <View style={tw`bg-white pt-2`}>
        <ChipRow>
          <ChipGroup
            label="Season"
            options={options}
            value={seasonNumber}
            onChange={setSelectedSeason}
          />
        </ChipRow>
      </View>
      <UnderlineTabs
        labels={['Final tables', 'Results']}
        selectedLabel={selectedTab}
        colorHex={tournament.colorHex}
        onSelect={setSelectedTab}
      />
      {selectedTab === 'Results' ? (
        <FixturesTab
          key={seasonNumber}
          initialStatus="confirmed"
          tournament={tournament}
          seasonNumber={seasonNumber}
        />
      ) : (
        <ScrollBody>
          <SeasonTables tournament={tournament} seasonNumber={seasonNumber} />
        </ScrollBody>
      )}
    </>
  );
}
