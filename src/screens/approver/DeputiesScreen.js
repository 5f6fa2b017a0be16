import { isDate, later } from '@awaybook/rules/dates';
import { useState } from 'react';
import { DeputyList } from '../../components/deputies/DeputyList';
import { DeputySheet } from '../../components/deputies/DeputySheet';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { useMe } from '../../hooks/useMe';
import { useOffline } from '../../hooks/useOffline';
import { useGetDeputiesQuery, useGetDeputyCandidatesQuery } from '../../services/deputies.service';

const NOBODY_TO_NAME = {
  title: 'Nobody else can approve yet',
  message: 'A deputy is another approver or admin. An admin gives that role under Members.',
};
const NONE_NAMED = {
  title: 'No deputy named',
  message: 'Going away? Name a deputy, so that nobody has to wait until you are back.',
};

export default function DeputiesScreen({ route, navigation }) {
  const { today } = useMe();
  const offline = useOffline();
  const deputies = useGetDeputiesQuery();
  const candidates = useGetDeputyCandidatesQuery();
  const [naming, setNaming] = useState(false);

  const reviewers = candidates.data?.items ?? [];
  const canName = reviewers.length > 1;
  const { startDate, endDate } = route.params ?? {};
  const offered = isDate(startDate) && isDate(endDate);

  function close() {
    setNaming(false);
    navigation.setParams({ startDate: undefined, endDate: undefined });
  }

  const empty = () => (
    <Card>
      <BlankSlate icon="user-check" {...(canName ? NONE_NAMED : NOBODY_TO_NAME)} />
    </Card>
  );

  return (
    <Page
      title="Deputies"
      back
      width="narrow"
      onRefresh={deputies.refetch}
      footer={
        <Button
          title="Name a deputy"
          icon="plus"
          disabled={offline || !canName}
          onPress={() => setNaming(true)}
        />
      }
    >
      <QueryState query={deputies}>
        {({ items }) =>
          items.length > 0 ? (
            <DeputyList deputies={items} />
          ) : (
            <QueryState query={candidates}>{empty}</QueryState>
          )
        }
      </QueryState>
      <Callout tone="neutral">
        A deputy decides on waiting requests and weeks, and sees nothing else. Private leave types
        go to the admins meanwhile.
      </Callout>
      {(naming || offered) && canName && (
        <DeputySheet
          reviewers={reviewers}
          startDate={offered ? later(startDate, today) : today}
          endDate={offered ? endDate : null}
          onClose={close}
        />
      )}
    </Page>
  );
}
