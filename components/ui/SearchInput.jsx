import { tw } from '../../constants/theme';
import Input from './Input';

export default function SearchInput({ label, value, onChangeText }) {
  return (
    <Input
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={60}
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      style={tw`mx-4 mt-4`}
    />
  );
}
