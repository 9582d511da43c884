export const portalRoutes = [];
