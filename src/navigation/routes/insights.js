export const insightsRoutes = [];
