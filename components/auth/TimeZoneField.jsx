import { useState } from 'react';
import { formatZoneName, getDeviceTimeZone, searchTimeZones } from '../../utils/timeZones';
import { ChipGroup, FormControl, Input } from '../ui';

const MAX_MATCHES = 6;

function TimeZoneSearch({ label, value, onChange }) {
  const [searchText, setSearchText] = useState('');
  const matches = searchText ? searchTimeZones(searchText).slice(0, MAX_MATCHES) : [];
  return (
    <>
      <Input
        aria-label={label}
        placeholder="Search for a large city near you"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipGroup
        label="Matching time zones"
        options={matches.map((name) => ({ value: name, label: formatZoneName(name) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

/** Shown only when the device reports no known zone. */
export default function TimeZoneField({ form }) {
  return (
    !getDeviceTimeZone() && (
      <FormControl as={TimeZoneSearch} form={form} name="timeZone" heading="Time zone" />
    )
  );
}
