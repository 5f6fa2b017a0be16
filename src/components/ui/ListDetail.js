import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { ButtonBar } from './ButtonBar';
import { Card } from './Card';
import { BlankSlate } from './BlankSlate';
import { Scroller } from './Scroller';
import { TitledSheet } from './TitledSheet';
import { SheetHeader } from './SheetHeader';

/** A list with its chosen item: beside it on a desktop, in a sheet over it on a phone. */
export function ListDetail({
  list,
  detail,
  detailKey,
  detailTitle,
  detailFooter,
  onCloseDetail,
  placeholder = 'Choose one from the list',
}) {
  const styles = useStyles();
  const { wide } = useLayout();
  const focused = useIsFocused();
  return (
    <View style={styles.panes}>
      <View style={styles.list}>{list}</View>
      {!wide && (
        <TitledSheet
          visible={Boolean(detail) && focused}
          title={detailTitle}
          footer={detailFooter}
          onClose={onCloseDetail}
        >
          {detail}
        </TitledSheet>
      )}
      {wide && detail ? (
        <Card role="region" aria-label={detailTitle} style={styles.detail}>
          <SheetHeader title={detailTitle} onClose={onCloseDetail} />
          <Scroller key={detailKey} contentContainerStyle={styles.body}>
            {detail}
          </Scroller>
          {detailFooter ? <ButtonBar>{detailFooter}</ButtonBar> : null}
        </Card>
      ) : null}
      {wide && !detail && (
        <Card style={[styles.detail, styles.vacant]}>
          {placeholder ? <BlankSlate icon="sidebar" title={placeholder} /> : null}
        </Card>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  panes: { flex: 1, flexDirection: 'row', gap: space.xl },
  list: { flex: 5, gap: space.md },
  detail: { flex: 6 },
  vacant: { justifyContent: 'center' },
  body: { padding: space.xl, gap: space.lg },
}));
