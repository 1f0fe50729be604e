import AttentionList from '../../../components/attention/AttentionList';
import TournamentScreen from '../../../components/tournaments/TournamentScreen';

export default function AttentionScreen() {
  return <TournamentScreen title="Needs attention" requiredRole="admin" content={AttentionList} />;
}
