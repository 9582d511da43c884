export const officeRoutes = [];
