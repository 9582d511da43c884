export function registerImportRoutes() {}
