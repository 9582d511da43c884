export const inventoryRoutes = [];
