import { useState } from 'react';
import { MAX_FONT_SCALE } from '../../constants/theme';
import { MaxFontScaleContext } from '../../context/maxFontScale';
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
        // A trigger in a header must not pass the header's smaller limit to its sheet.
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <Sheet title={sheetTitle} onClose={close}>
            {renderPanel(close)}
          </Sheet>
        </MaxFontScaleContext>
      )}
    </>
  );
}
