import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { BareGround } from './BareGround';
import { ButtonBar } from './ButtonBar';
import { ModalOverlays } from './Overlays';
import { Scroller } from './Scroller';
import { SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';

/**
 * A bottom sheet on a phone and a dialog on a desktop. One opened from another must be among its
 * children. With `scroll` off it has a fixed height, for a list that scrolls by itself.
 */
export function TitledSheet({
  visible = true,
  onClose,
  title,
  subtitle,
  size,
  scroll = true,
  flush,
  notice,
  footer,
  children,
}) {
  const styles = useStyles();
  const { wide } = useLayout();
  if (!visible) return null;
  const body = !flush && [styles.body, wide && styles.roomy];
  return (
    <SheetFrame
      label={title}
      size={size}
      tall={!scroll}
      onClose={onClose}
      overlay={<ModalOverlays />}
    >
      <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
      <BareGround value={false}>
        {scroll ? (
          <Scroller contentContainerStyle={body}>{children}</Scroller>
        ) : (
          <View style={[styles.filling, body]}>{children}</View>
        )}
      </BareGround>
      {footer ? <ButtonBar notice={notice}>{footer}</ButtonBar> : null}
    </SheetFrame>
  );
}

const useStyles = makeStyles(({ space }) => ({
  body: { padding: space.lg, gap: space.lg },
  roomy: { paddingHorizontal: space.xl, paddingVertical: 20 },
  filling: { flex: 1 },
}));
