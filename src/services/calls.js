// The usual shapes of an endpoint's `query`.

export const getFrom = url => params => ({ url, params });

export const postTo = url => data => ({ url, method: 'POST', data });

export const deleteFrom = url => id => ({ url: `${url}/${id}`, method: 'DELETE' });

/** Adds a record, or changes the one whose `id` is in the argument. */
export const saveTo =
  url =>
  ({ id, ...data }) =>
    id ? { url: `${url}/${id}`, method: 'PATCH', data } : { url, method: 'POST', data };
