import { TextField } from '../ui';

export default function GamerTagField(fieldProps) {
  return (
    <TextField
      name="gamerTag"
      label="Gamer tag"
      hint="Your name in tables and chat. It can’t be changed."
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
