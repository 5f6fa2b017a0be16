import { makeStyles } from '../../theme/makeStyles';
import { Button } from './Button';
import { ButtonBar } from './ButtonBar';
import { Scroller } from './Scroller';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

export function ConfirmSheet({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  answer,
}) {
  const styles = useStyles();
  return (
    <SheetFrame label={title} size="small" onClose={() => answer(false)}>
      <Scroller contentContainerStyle={styles.body}>
        <Text variant="title" heading={2}>
          {title}
        </Text>
        {message ? <Text tone="soft">{message}</Text> : null}
        {details}
      </Scroller>
      <ButtonBar>
        <Button variant="secondary" title={cancelLabel} onPress={() => answer(false)} />
        <Button
          variant={danger ? 'destructive' : 'primary'}
          title={confirmLabel}
          onPress={() => answer(true)}
        />
      </ButtonBar>
    </SheetFrame>
  );
}

const useStyles = makeStyles(({ space }) => ({ body: { padding: space.xl, gap: space.sm } }));
