import { useActionCaller } from '../../hooks/useRequest';
import { shareFile, shareText, shareViewAsPicture } from '../../utils/sharing';
import { formatTableText } from '../../utils/tableText';
import { Menu } from '../ui';

export default function ShareTableMenu({ tournament, table, cardRef, onClose }) {
  const callServer = useActionCaller();
  const shareExport = async (action) =>
    shareFile(
      await callServer(action, { tournamentId: tournament.id, seasonNumber: table.seasonNumber }),
    );
  const options = [
    {
      icon: 'image',
      label: 'Table as a picture',
      onSelect: () => shareViewAsPicture(cardRef.current),
    },
    {
      icon: 'chatbox',
      label: 'Table as text',
      onSelect: () => shareText(formatTableText(tournament, table)),
    },
    { icon: 'grid', label: 'All tables as CSV', onSelect: () => shareExport('exportTables') },
    { icon: 'list', label: 'All results as CSV', onSelect: () => shareExport('exportResults') },
  ];
  return <Menu options={options} onClose={onClose} />;
}
