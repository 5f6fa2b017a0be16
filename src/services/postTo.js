/** The `query` of a mutation whose argument is the body. */
export const postTo = url => data => ({ url, method: 'POST', data });
