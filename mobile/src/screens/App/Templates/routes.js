export const templateRoutes = [];
