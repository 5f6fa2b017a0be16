import { formatAs } from '@awaybook/rules/format';
import { Callout } from '../ui/Callout';
import { Chips } from '../ui/Chips';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function DateQuestion({ question, answer, onAnswer, disabled }) {
  const title = `Which date is ${question.example}?`;
  const tone = answer ? 'neutral' : 'warning';
  const options = ['dayFirst', 'monthFirst'].map(order => ({
    value: order,
    label: formatAs(question[order], 'd MMMM yyyy'),
  }));
  return (
    <Callout tone={tone} icon="calendar" title={title}>
      <Stack gap="sm">
        <Text variant="small" tone={tone}>
          The start dates can be read in two ways. Your answer applies to all of them.
        </Text>
        <Chips
          label={title}
          options={options}
          value={answer}
          onChange={onAnswer}
          disabled={disabled}
        />
      </Stack>
    </Callout>
  );
}
