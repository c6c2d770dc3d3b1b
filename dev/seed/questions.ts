import type { AdminServices } from '../adminServices';

export async function seedQuestions(_services: AdminServices): Promise<void> {}
