import { requestSchema } from '@awaybook/rules/schemas/requests';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { v4 as makeUuid } from 'uuid';
import { useColleagueName } from '../../hooks/useColleagueName';
import { useGoBack } from '../../hooks/useGoBack';
import { useOffline } from '../../hooks/useOffline';
import { useCreateRequestMutation, usePreviewRequestQuery } from '../../services/requests.service';
import { useForm } from '../form/useForm';
import { showToast } from '../ui/toast';

export const DRAFT_KIND = 'request';

const OFFLINE = {
  tone: 'neutral',
  icon: 'wifi-off',
  message: 'Sending needs a connection. What you fill in is kept as a draft.',
};

function usePreview(input) {
  const { success, data } = requestSchema.safeParse({ ...input, reason: undefined });
  const query = usePreviewRequestQuery(success ? data : skipToken);
  const error = success ? query.error : undefined;
  const isRefusal = error?.status >= 400 && error.status < 500;
  return {
    // The last answer stays while the next one loads, so that the form does not jump.
    preview: success && !error ? query.data : undefined,
    isCounting: query.isFetching && !query.currentData,
    problem: isRefusal ? error : query.currentData?.problem,
    retry: error && !isRefusal ? query.refetch : undefined,
  };
}

function obstacleOf({ offline, problem, retry }) {
  if (offline) return OFFLINE;
  if (problem) return { ...problem, tone: 'danger' };
  const message = 'The days could not be counted just now.';
  return retry && { tone: 'warning', message, action: { label: 'Try again', onPress: retry } };
}

/**
 * What Request leave and Report sick share: a form that is kept as a draft, is previewed by the
 * server as it changes, and can be sent again safely when an answer is lost.
 */
export function useRequestForm({ draft, defaults, toInput = values => values, onSent }) {
  const offline = useOffline();
  const goBack = useGoBack();
  const [createRequest] = useCreateRequestMutation();
  const [initialValues] = useState(() => draft.values ?? { ...defaults, id: makeUuid() });
  const [id, setId] = useState(initialValues.id);
  const inputOf = values => ({ ...toInput(values), id });

  const form = useForm({
    schema: requestSchema,
    initialValues,
    toInput: inputOf,
    async onSubmit(input) {
      const { data, error } = await createRequest(input);
      if (error?.code === 'id_in_use') setId(makeUuid());
      if (error) throw error;
      draft.discard();
      onSent(data);
    },
  });
  const { preview, isCounting, problem, retry } = usePreview(inputOf(form.values));
  const forName = useColleagueName(form.values.memberId);

  function close() {
    // A sick report is complete as it opens, so offline it is worth keeping untouched too.
    if (form.dirty || (offline && form.values.startDate)) {
      draft.keep(form.values);
      const action = { label: 'Delete', onPress: draft.discard };
      showToast('Kept as a draft under Requests', { tone: 'info', action });
    }
    goBack();
  }

  return {
    form,
    preview,
    isCounting,
    forName,
    // After a refused try the form itself says why.
    obstacle: form.refusal ? undefined : obstacleOf({ offline, problem, retry }),
    page: {
      form,
      keepsDraft: true,
      subtitle: forName && `For ${forName}`,
      submitDisabled: offline || Boolean(problem),
      onClose: close,
    },
  };
}
