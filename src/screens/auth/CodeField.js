import { TextField } from '../../components';

export function CodeField(props) {
  return (
    <TextField
      placeholder="XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
