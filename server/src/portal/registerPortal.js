export async function registerPortal() {}
