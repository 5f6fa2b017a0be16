export const queueOf = async (person, filters) => (await person.get('/approvals', filters)).items;

export const idsInQueue = async (person, filters) =>
  (await queueOf(person, filters)).map(item => item.id);
