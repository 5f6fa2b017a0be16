import { NoticeRow } from '../../components/inbox/NoticeRow';
import { useReadOnSight } from '../../components/inbox/useReadOnSight';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Page } from '../../components/ui/Page';
import { PagedList } from '../../components/ui/PagedList';
import { QueryState } from '../../components/ui/QueryState';
import { useGetNoticesInfiniteQuery } from '../../services/notices.service';
import { pagingOf } from '../../services/paging';

export default function InboxScreen() {
  const query = useGetNoticesInfiniteQuery();
  const paging = pagingOf(query);
  const isNew = useReadOnSight(paging.items);

  return (
    <Page title="Inbox" back width="narrow" scroll={false}>
      <QueryState query={query}>
        {() => (
          <PagedList
            {...paging}
            label="Notices"
            renderItem={notice => <NoticeRow notice={notice} isNew={isNew(notice)} />}
            empty={
              <BlankSlate
                icon="bell"
                title="Nothing here yet"
                message="Decisions, changes to your records and reminders will appear here."
              />
            }
          />
        )}
      </QueryState>
    </Page>
  );
}
