import type { AdminServices } from '../adminServices';

export async function seedPosts(_services: AdminServices): Promise<void> {}
