import type { AdminServices } from '../adminServices';
import { seedAuditEvents } from './auditEvents';
import { seedChats } from './chats';
import { seedConfig } from './config';
import { seedEmployees } from './employees';
import { seedGreetings } from './greetings';
import { seedNotifications } from './notifications';
import { seedPosts } from './posts';
import { seedQuestions } from './questions';
import { seedRequests } from './requests';

/** Fills an empty database with a fictional company, dated relative to now. */
export async function seedCompany(services: AdminServices): Promise<void> {
  await Promise.all([seedConfig(services), seedEmployees(services)]);
  await Promise.all(
    [seedAuditEvents, seedChats, seedGreetings, seedPosts, seedQuestions, seedRequests].map(
      (seedFeature) => seedFeature(services),
    ),
  );
  await seedNotifications(services);
}
