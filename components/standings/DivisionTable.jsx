import { useRef } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useProfile } from '../../hooks/useSession';
import { isAdmin } from '../../league/roles';
import { hasLonePlayer } from '../../league/standings';
import ChampionBanner from '../seasons/ChampionBanner';
import { AppText, Card, IconButton, Notice, SheetTrigger } from '../ui';
import ShareTableMenu from './ShareTableMenu';
import StandingRow from './StandingRow';
import TableFooter from './TableFooter';
import { COLUMNS, MAX_CELL_FONT_SCALE } from './tableLayout';

function ColumnHeadings() {
  return (
    <View aria-hidden style={tw`flex-row pb-1.5 pl-8 pr-1.5`}>
      <AppText variant="eyebrow" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={tw`flex-1`}>
        Player
      </AppText>
      {COLUMNS.map(({ heading, width }) => (
        <AppText
          key={heading}
          variant="eyebrow"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={tw.style('text-center', { width })}
        >
          {heading}
        </AppText>
      ))}
    </View>
  );
}

export default function DivisionTable({ tournament, table }) {
  const { id: userId } = useProfile();
  const cardRef = useRef(null);
  return (
    <>
      <ChampionBanner table={table} />
      <View role="group" aria-label={table.divisionName}>
        <Card ref={cardRef} collapsable={false} isFlush>
          <View style={tw`p-3 pr-16`}>
            <AppText variant="heading" role="heading" aria-level={2}>
              {table.divisionName}
            </AppText>
            <AppText variant="meta" numberOfLines={1}>
              Season {table.seasonNumber} · {tournament.name}
            </AppText>
          </View>
          <ColumnHeadings />
          {table.rows.map((row, index) => (
            <StandingRow
              key={row.userId}
              row={row}
              position={index + 1}
              isOwn={row.userId === userId}
            />
          ))}
          <TableFooter table={table} canUndo={!table.isFinal && isAdmin(tournament, userId)} />
        </Card>
        {/* Outside the card, so that the shared picture doesn't include it. */}
        <SheetTrigger
          as={IconButton}
          icon="share-outline"
          label={`Share ${table.divisionName}`}
          sheetTitle="Share"
          renderPanel={(close) => (
            <ShareTableMenu
              tournament={tournament}
              table={table}
              cardRef={cardRef}
              onClose={close}
            />
          )}
          style={tw`absolute right-3 top-3`}
        />
      </View>
      {tournament.status === 'active' && !table.isFinal && hasLonePlayer(table) && (
        <Notice
          tone="warning"
          message={`${table.divisionName} has no matches until another player joins it or is moved there.`}
        />
      )}
    </>
  );
}
