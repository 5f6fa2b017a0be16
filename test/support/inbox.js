/** Oldest first. */
export const inboxOf = async person => (await person.get('/notices')).items.reverse();

export const textsInInbox = async person => (await inboxOf(person)).map(notice => notice.text);
