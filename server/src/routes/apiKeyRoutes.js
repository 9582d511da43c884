export function registerApiKeyRoutes() {}
