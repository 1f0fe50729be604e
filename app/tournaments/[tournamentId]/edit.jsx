import SettingsForm from '../../../components/tournaments/SettingsForm';
import TournamentScreen from '../../../components/tournaments/TournamentScreen';

export default function TournamentSettingsScreen() {
  return <TournamentScreen title="Edit tournament" requiredRole="admin" content={SettingsForm} />;
}
