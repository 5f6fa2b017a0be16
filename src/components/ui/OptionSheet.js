import { useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { usePlatform } from '../../platform/PlatformContext';
import { makeStyles } from '../../theme/makeStyles';
import { Dot } from './Dot';
import { BlankSlate } from './BlankSlate';
import { FeatherIcon } from './FeatherIcon';
import { ListItem } from './ListItem';
import { Scroller } from './Scroller';
import { SearchInput } from './SearchInput';
import { TitledSheet } from './TitledSheet';
import { Spinner } from './Spinner';
import { Text } from './Text';

const SEARCH_FROM = 14;
const MOST_SHOWN = 60;

// "sao paulo" finds both "São Paulo" and "Sao_Paulo".
const plain = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/_/g, ' ')
    .toLowerCase();

const matching = (options, search) =>
  options.filter(({ label, note }) =>
    plain(`${label} ${note ?? ''}`).includes(plain(search.trim())),
  );

/** The first of a long list, with the chosen option among them. */
function firstOf(options, value) {
  const chosen = options.slice(MOST_SHOWN).filter(option => option.value === value);
  return [...chosen, ...options.slice(0, MOST_SHOWN)];
}

/** Choose one of a list. With `onSearch` the caller does the searching. */
export function OptionSheet({
  title,
  options,
  value,
  onChange,
  onClose,
  onSearch,
  loading,
  anchor,
}) {
  const styles = useStyles();
  const { wide } = useLayout();
  const { Dropdown } = usePlatform();
  const [search, setSearch] = useState('');
  const searchable = Boolean(onSearch) || options.length >= SEARCH_FROM;
  const found = onSearch ? options : matching(options, search);

  function choose(option) {
    onClose();
    onChange(option.value, option);
  }

  function type(text) {
    setSearch(text);
    onSearch?.(text);
  }

  const list = (
    <View role="radiogroup" aria-label={title} style={styles.list}>
      {firstOf(found, value).map(option => (
        <ListItem
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          title={option.label}
          subtitle={option.note}
          left={option.color && <Dot color={option.color} />}
          right={option.value === value && <FeatherIcon name="check" tone="accent" />}
          chevron={false}
          onPress={() => choose(option)}
        />
      ))}
      {found.length === 0 &&
        (loading ? (
          <Spinner />
        ) : (
          <BlankSlate
            icon="search"
            title="Nothing found"
            message={search && 'Try fewer letters.'}
          />
        ))}
      {found.length > MOST_SHOWN && (
        <Text variant="small" align="center" style={styles.padded}>
          Search to find the rest.
        </Text>
      )}
    </View>
  );

  if (Dropdown && anchor && wide && !searchable) {
    return (
      <Dropdown label={title} anchor={anchor} onClose={onClose}>
        {list}
      </Dropdown>
    );
  }
  return (
    <TitledSheet flush size="small" title={title} scroll={!searchable} onClose={onClose}>
      {searchable && (
        <View style={styles.padded}>
          <SearchInput
            value={search}
            onChange={type}
            onSubmitEditing={() => search && !onSearch && found[0] && choose(found[0])}
          />
        </View>
      )}
      {searchable ? <Scroller>{list}</Scroller> : list}
    </TitledSheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { paddingVertical: space.sm },
  padded: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
}));
