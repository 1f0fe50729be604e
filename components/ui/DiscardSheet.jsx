import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

export default function DiscardSheet({ onDiscard, onClose }) {
  return (
    <Sheet title="Unsaved changes" onClose={onClose}>
      <AppText>If you leave now, your changes will be lost.</AppText>
      <Button label="Keep editing" onPress={onClose} />
      <Button label="Discard changes" variant="softDanger" onPress={onDiscard} />
    </Sheet>
  );
}
