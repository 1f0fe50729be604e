import { PATHS } from '../../constants/paths';
import { openTab } from '../../utils/navigation';
import { Button, Notice } from '../ui';

export default function PaintWeekNotice() {
  return (
    <Notice
      tone="warning"
      icon="time"
      title="When can you play?"
      message="Your matches can’t be booked until you say."
    >
      <Button label="Paint your week" isCompact onPress={() => openTab(PATHS.availability)} />
    </Notice>
  );
}
