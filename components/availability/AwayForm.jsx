import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRequestForm } from '../../hooks/useRequestForm';
import { awayRangeSchema } from '../../league/scheduling/availability';
import { addDays, formatDate } from '../../league/time';
import { CalendarPicker, Segmented, SubmitButton } from '../ui';

function listDates({ from, to }) {
  const dates = [];
  for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export default function AwayForm({ today, onSave, onClose }) {
  const form = useRequestForm({
    schema: awayRangeSchema,
    defaultValues: { from: today, to: today },
    sendRequest: onSave,
    onSuccess: onClose,
  });
  const range = useWatch({ control: form.control });
  const [editedField, setEditedField] = useState('from');

  const selectDate = (date) => {
    form.setValue(editedField, date);
    if (date > range.to) form.setValue('to', date);
    setEditedField('to');
  };
  const options = [
    { value: 'from', label: `From ${formatDate(range.from)}` },
    { value: 'to', label: `To ${formatDate(range.to)}` },
  ];
  return (
    <>
      <Segmented
        label="Date to change"
        options={options}
        value={editedField}
        onChange={setEditedField}
      />
      <CalendarPicker
        value={range[editedField]}
        markedDates={listDates(range)}
        minDate={editedField === 'from' ? today : range.from}
        onChange={selectDate}
      />
      <SubmitButton form={form} label="Save away dates" />
    </>
  );
}
