import { Chip } from './Chip';
import { Stack } from './Stack';

export function Chips({ label, options, value, onChange, disabled }) {
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          color={option.color}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
}
