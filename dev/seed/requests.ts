import type { AdminServices } from '../adminServices';

export async function seedRequests(_services: AdminServices): Promise<void> {}
