import { isVisibleType } from '@awaybook/rules/balances/leaveTypes';
import { monthName } from '@awaybook/rules/format';
import { ArchivedTypes } from '../../components/leaveTypes/ArchivedTypes';
import { NewTypeSheets } from '../../components/leaveTypes/NewTypeSheets';
import { TypeList } from '../../components/leaveTypes/TypeList';
import { TypeSheet } from '../../components/leaveTypes/TypeSheet';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Section';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { ListItem } from '../../components/ui/ListItem';
import { useMe } from '../../hooks/useMe';
import { useGetLeaveTypesQuery } from '../../services/leaveTypes.service';

export default function LeaveTypesScreen({ navigation, route }) {
  const { organization } = useMe();
  const query = useGetLeaveTypesQuery();
  const { edit } = route.params ?? {};
  const open = id => navigation.setParams({ edit: id });
  const close = () => open(undefined);

  const types = query.data?.items.filter(type => isVisibleType(type, organization)) ?? [];
  const inUse = types.filter(type => !type.archived);
  const editing = inUse.find(type => type.id === edit);

  return (
    <Page
      back
      title="Leave types"
      subtitle="What people can ask for, and how many days they get"
      footer={<Button icon="plus" title="Add a leave type" onPress={() => open('new')} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ items }) => (
          <>
            <TypeList types={inUse} onOpen={type => open(type.id)} />
            <Section>
              <ListItem
                icon="calendar"
                title={`The leave year starts on 1 ${monthName(organization.leaveYearStartMonth)}`}
                subtitle="Allowances begin afresh on that day"
                onPress={() => navigation.navigate('Organization')}
              />
            </Section>
            <ArchivedTypes types={types.filter(type => type.archived)} />
            {edit === 'new' && <NewTypeSheets types={items} onClose={close} />}
            {editing && <TypeSheet key={editing.id} type={editing} onClose={close} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
