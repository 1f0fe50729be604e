import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { usePlayerSummary } from '../../hooks/usePlayers';
import { describeWalkovers, listAdjustmentNotes } from '../../utils/tableText';
import { AppText, ConfirmTrigger, Icon } from '../ui';
import { ZONES } from './tableLayout';

function AdjustmentNote({ table: { tournamentId, divisionId }, note, canUndo }) {
  const admin = usePlayerSummary(note.adminId);
  return (
    <View style={tw`flex-row items-center`}>
      <AppText variant="meta" style={tw`flex-1`}>
        {note.text} (by {admin.gamerTag})
      </AppText>
      {canUndo && (
        <ConfirmTrigger
          label="Undo"
          variant="link"
          confirmation={{
            title: 'Undo this adjustment?',
            message: note.text,
            confirmLabel: 'Undo adjustment',
            action: 'removeAdjustment',
            input: { tournamentId, divisionId, adjustmentId: note.id },
          }}
        />
      )}
    </View>
  );
}

export default function TableFooter({ table, canUndo }) {
  const zoneNames = Object.keys(ZONES).filter((name) =>
    table.rows.some((row) => row.zone === name),
  );
  const adjustmentNotes = listAdjustmentNotes(table);
  const summary =
    table.rows.length === 0 ? 'No players in this division.' : describeWalkovers(table);
  if (zoneNames.length === 0 && adjustmentNotes.length === 0 && !summary) return null;
  return (
    <View style={tw`gap-1 border-t border-gray-100 px-3 py-2`}>
      <View style={tw`flex-row gap-4`}>
        {zoneNames.map((name) => (
          <View key={name} style={tw`flex-row items-center gap-1`}>
            <Icon name={ZONES[name].icon} size={12} color={ZONES[name].color} />
            <AppText variant="meta">{ZONES[name].label}</AppText>
          </View>
        ))}
      </View>
      {adjustmentNotes.map((note) => (
        <AdjustmentNote key={note.id} table={table} note={note} canUndo={canUndo} />
      ))}
      {summary && <AppText variant="meta">{summary}</AppText>}
    </View>
  );
}
