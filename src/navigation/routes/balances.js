export const balancesRoutes = [];
