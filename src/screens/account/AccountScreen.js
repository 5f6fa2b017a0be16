import { AccountDetails } from '../../components/account/AccountDetails';
import { DeleteAccount } from '../../components/account/DeleteAccount';
import { Devices } from '../../components/account/Devices';
import { EmailNotices } from '../../components/account/EmailNotices';
import { Columns } from '../../components/ui/Columns';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { Stack } from '../../components/ui/Stack';
import { useGetAccountQuery } from '../../services/account.service';

export default function AccountScreen() {
  const query = useGetAccountQuery();
  return (
    <Page back title="Account" onRefresh={query.refetch}>
      <QueryState query={query}>
        {account => (
          <Columns>
            <Stack gap="xl">
              <AccountDetails account={account} />
              <EmailNotices account={account} />
            </Stack>
            <Stack gap="xl">
              <Devices />
              <DeleteAccount />
            </Stack>
          </Columns>
        )}
      </QueryState>
    </Page>
  );
}
