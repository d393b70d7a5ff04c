export async function buildRemotePage(): Promise<void> {}
