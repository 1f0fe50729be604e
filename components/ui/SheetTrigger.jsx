import { useState } from 'react';
import Button from './Button';
import Sheet from './Sheet';

/** A control, by default a Button, that opens a sheet with `renderPanel(close)`. */
export default function SheetTrigger({
  as: Control = Button,
  sheetTitle,
  renderPanel,
  ...controlProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Control {...controlProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={sheetTitle} onClose={close}>
          {renderPanel(close)}
        </Sheet>
      )}
    </>
  );
}
