import { formatDate } from '@awaybook/rules/format';
import { describeDates } from '@awaybook/rules/requests/wording';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { useOffline } from '../../hooks/useOffline';
import { makeStyles } from '../../theme/makeStyles';
import { KindBadge } from '../requests/KindBadge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { isPastExpectedEnd } from './expectedEnd';
import { RecoverySheet } from './RecoverySheet';
import { StillSickSheet } from './StillSickSheet';

const CHOICES = [
  { title: 'Still sick', Sheet: StillSickSheet },
  { title: 'Mark recovered', Sheet: RecoverySheet },
];

function wordsFor(request, { member, today }) {
  const { expectedEndDate, memberName } = request;
  const isOwn = request.memberId === member.id;
  if (isPastExpectedEnd(request, today)) {
    return {
      title: isOwn ? 'Are you better?' : `Is ${memberName} better?`,
      subtitle: `${isOwn ? 'Your' : 'The'} sick report ran until ${formatDate(
        expectedEndDate,
        today,
      )}.`,
    };
  }
  return {
    title: `${isOwn ? 'You are' : `${memberName} is`} reported sick`,
    subtitle: describeDates(request, today),
  };
}

/** Open sickness, with the two ways on from it. */
export function SicknessCard({ request }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const offline = useOffline();
  const me = useMe();
  const [opened, setOpened] = useState(null);
  return (
    <Card>
      <ListItem
        {...wordsFor(request, me)}
        left={<KindBadge kind="sick" color={request.color} />}
        onPress={() => navigation.navigate('Request', { id: request.id })}
      />
      <Stack row wrap gap="sm" style={styles.choices}>
        {CHOICES.map(choice => (
          <Button
            key={choice.title}
            variant="secondary"
            title={choice.title}
            disabled={offline}
            onPress={() => setOpened(choice)}
            style={styles.choice}
          />
        ))}
      </Stack>
      {opened && <opened.Sheet request={request} onClose={() => setOpened(null)} />}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  choices: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  choice: { flexGrow: 1 },
}));
