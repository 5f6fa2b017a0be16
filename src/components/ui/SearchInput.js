import { IconAction } from './IconAction';
import { Input } from './Input';

export function SearchInput({ value, onChange, ...props }) {
  return (
    <Input
      label="Search"
      placeholder="Search"
      icon="search"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      after={
        value ? <IconAction icon="x" size={18} label="Clear" onPress={() => onChange('')} /> : null
      }
      {...props}
    />
  );
}
