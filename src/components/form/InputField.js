import { Input } from '../ui/Input';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
const KINDS = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, autoComplete: 'email', inputMode: 'email' },
  code: { ...VERBATIM, autoComplete: 'one-time-code' },
  password: VERBATIM,
};

export function InputField({ name, label, hint, onChange, kind, ...props }) {
  const field = useFormField(name, { label, hint, onChange, typed: true });
  return (
    <FieldFrame {...field.frame}>
      <Input
        {...field.control}
        autoComplete="off"
        {...KINDS[kind]}
        value={field.value ?? ''}
        onChangeText={field.setValue}
        {...(!props.multiline && field.returnKey)}
        {...props}
      />
    </FieldFrame>
  );
}
