import CloseSeasonForm from '../../../components/seasons/CloseSeasonForm';
import TournamentScreen from '../../../components/tournaments/TournamentScreen';

export default function CloseSeasonScreen() {
  return (
    <TournamentScreen title="Close the season" requiredRole="owner" content={CloseSeasonForm} />
  );
}
