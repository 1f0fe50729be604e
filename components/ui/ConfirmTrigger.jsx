import ConfirmPanel from './ConfirmPanel';
import SheetTrigger from './SheetTrigger';

/** A control that opens a ConfirmPanel. `confirmation` is that panel's props and the sheet's `title`. */
export default function ConfirmTrigger({
  confirmation: { title, ...panelProps },
  ...controlProps
}) {
  return (
    <SheetTrigger
      {...controlProps}
      sheetTitle={title}
      renderPanel={(close) => <ConfirmPanel {...panelProps} onClose={close} />}
    />
  );
}
