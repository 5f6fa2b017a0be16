import { ListItem } from './ListItem';

/** The last line of a Section, which brings more of its list. */
export const MoreItem = props => <ListItem icon="chevron-down" chevron={false} {...props} />;
