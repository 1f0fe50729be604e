import { FormControl, Segmented } from '../ui';

const LEG_OPTIONS = [
  { value: 1, label: '1: meet once' },
  { value: 2, label: '2: home & away' },
];

export default function LegsField(controlProps) {
  return (
    <FormControl
      as={Segmented}
      name="legs"
      heading="Legs"
      options={LEG_OPTIONS}
      {...controlProps}
    />
  );
}
