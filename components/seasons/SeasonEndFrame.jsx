import { useState } from 'react';
import { combineResults } from '../../hooks/useLiveData';
import { useOpenFixtures, useStandings } from '../../hooks/useTournaments';
import { findChampionId } from '../../league/standings';
import { formatCount } from '../../league/text';
import FixtureCard from '../fixtures/FixtureCard';
import { DataBoundary, Notice, PagedSection, SubmitButton } from '../ui';
import ChampionBanner from './ChampionBanner';

/** What ending the current season does, what blocks it, and the button that confirms it. */
export default function SeasonEndFrame({ tournament, form, submitLabel, renderDetails }) {
  const standings = useStandings(tournament);
  const { unplayedCount, unresolved } = useOpenFixtures(tournament);
  const [openedSeasonNumber] = useState(tournament.seasonNumber);
  if (tournament.status === 'finished') return <Notice title="This tournament has ended" />;
  if (tournament.seasonNumber !== openedSeasonNumber)
    return (
      <Notice
        tone="success"
        title={`Season ${openedSeasonNumber} is closed`}
        message="The next season’s fixtures are being drawn."
      />
    );
  return (
    <DataBoundary result={combineResults(standings, unplayedCount, unresolved)}>
      {([tables, voidedCount, blockers]) => (
        <>
          <PagedSection
            title="Settle these first"
            result={unresolved}
            renderItem={(fixture) => <FixtureCard fixture={fixture} isInTournament />}
          />
          {tables.map((table) => (
            <ChampionBanner
              key={table.id}
              table={{ ...table, championId: findChampionId(table.rows) }}
            />
          ))}
          {renderDetails(tables)}
          {voidedCount > 0 && (
            <Notice
              tone="warning"
              title={`${formatCount(voidedCount, 'unplayed match', 'unplayed matches')} will be void`}
            />
          )}
          <Notice
            tone="neutral"
            message={
              blockers.length > 0
                ? 'Reported and disputed results must be settled first.'
                : 'This season’s tables become final. This can’t be undone.'
            }
          />
          <SubmitButton
            form={form}
            label={submitLabel}
            variant="danger"
            disabled={blockers.length > 0}
          />
        </>
      )}
    </DataBoundary>
  );
}
