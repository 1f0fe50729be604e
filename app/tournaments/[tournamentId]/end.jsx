import EndTournamentForm from '../../../components/seasons/EndTournamentForm';
import TournamentScreen from '../../../components/tournaments/TournamentScreen';

export default function EndTournamentScreen() {
  return (
    <TournamentScreen title="End the tournament" requiredRole="owner" content={EndTournamentForm} />
  );
}
