export const signatureRoutes = [];
