import StartSeasonForm from '../../../components/seasons/StartSeasonForm';
import TournamentScreen from '../../../components/tournaments/TournamentScreen';

export default function StartSeasonScreen() {
  return (
    <TournamentScreen title="Start the season" requiredRole="admin" content={StartSeasonForm} />
  );
}
