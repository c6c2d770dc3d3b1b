import type { AdminServices } from '../adminServices';

export async function seedGreetings(_services: AdminServices): Promise<void> {}
