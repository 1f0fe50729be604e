import { usePlayerRecord } from '../../hooks/usePlayers';
import { Card, DataBoundary, Section } from '../ui';
import FormChart from './FormChart';
import StatRow from './StatRow';

export default function StatsSection({ userId }) {
  const result = usePlayerRecord(userId);
  return (
    <Section title="Overall">
      <DataBoundary result={result}>
        {([record, recentResults]) => (
          <Card>
            <StatRow
              valuesByLabel={{
                Played: record.played,
                Won: record.won,
                Drawn: record.drawn,
                Lost: record.lost,
              }}
            />
            <StatRow
              valuesByLabel={{
                Scored: record.goalsFor,
                Conceded: record.goalsAgainst,
                'Win rate':
                  record.played > 0 ? `${Math.round((100 * record.won) / record.played)}%` : '–',
              }}
            />
            <FormChart userId={userId} fixtures={recentResults} />
          </Card>
        )}
      </DataBoundary>
    </Section>
  );
}
