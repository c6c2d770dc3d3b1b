import type { AdminServices } from '../adminServices';

export async function seedChats(_services: AdminServices): Promise<void> {}
