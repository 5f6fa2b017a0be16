export const hoursRoutes = [];
