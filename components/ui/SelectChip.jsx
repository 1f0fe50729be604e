import Chip from './Chip';
import ChipGroup from './ChipGroup';
import SheetTrigger from './SheetTrigger';

/** A chip that shows the selected option and opens the others. The first option is the default. */
export default function SelectChip({ label, options, value, onChange }) {
  const selected = options.find((option) => option.value === value) ?? options[0];
  const renderPanel = (close) => (
    <ChipGroup
      label={label}
      options={options}
      value={selected.value}
      onChange={(nextValue) => {
        close();
        onChange(nextValue);
      }}
    />
  );
  return (
    <SheetTrigger
      as={Chip}
      label={selected.label}
      icon="chevron-down"
      isSelected={selected !== options[0]}
      sheetTitle={label}
      renderPanel={renderPanel}
    />
  );
}
