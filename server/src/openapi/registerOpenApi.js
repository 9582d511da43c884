export async function registerOpenApi() {}
