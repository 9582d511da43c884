export const purchasingRoutes = [];
