import type { Role } from '@domain/employees';

import type { AdminServices } from '../adminServices';
import testAccounts from '../testAccounts.json';
import { renderPng, seedFile } from './files';
import { getSeedEmployeeId, type Login, PENDING_PEOPLE, PEOPLE_BY_DEPARTMENT } from './people';
import { drawPortrait, PORTRAITS } from './portraits';
import { getBirthDate, getPastTimestamp } from './time';
import { type EmployeeFields, writeEmployee } from './writeEmployee';

const ADDITIONAL_ROLES: Partial<Record<Login, Role[]>> = {
  editor: ['editor'],
  hr: ['hr'],
  'o.sokolova': ['hr'],
  'c.evans': ['hr'],
  manager: ['manager'],
  'v.gromov': ['manager'],
  admin: ['admin'],
};

const BIRTHDAY_TODAY_LOGINS: Login[] = ['p.smirnov', 'e.kim', 'o.bennett', 'colleague'];
const DEACTIVATED_LOGIN: Login = 'k.denisov';

function getAccountFields(login: Login, fullName: string) {
  const email = `${login}@example.com`;
  return {
    id: getSeedEmployeeId(login),
    email,
    fullName,
    password: testAccounts.find((account) => account.email === email)?.password,
    locale: /[а-я]/.test(fullName) ? 'ru' : 'en',
  } satisfies Partial<EmployeeFields>;
}

async function seedPhoto(services: AdminServices, login: Login): Promise<string | null> {
  const portrait = PORTRAITS[login];
  if (!portrait) return null;
  const id = getSeedEmployeeId(login);
  return seedFile(
    services,
    { purpose: 'photo', parentId: id, uploaderId: id, name: 'photo.png', contentType: 'image/png' },
    renderPng(drawPortrait(portrait)),
  );
}

export async function seedEmployees(services: AdminServices): Promise<void> {
  const people = Object.entries(PEOPLE_BY_DEPARTMENT).flatMap(([department, members]) =>
    members.map(([login, fullName, position]) => ({ login, fullName, position, department })),
  );

  await Promise.all([
    ...people.map(async ({ login, fullName, ...job }, index) =>
      writeEmployee(services, {
        ...getAccountFields(login, fullName),
        ...job,
        roles: ['employee', ...(ADDITIONAL_ROLES[login] ?? [])],
        deactivated: login === DEACTIVATED_LOGIN,
        birthDate: getBirthDate(BIRTHDAY_TODAY_LOGINS.includes(login) ? 0 : -3 - index * 6),
        phone: index % 5 === 4 ? null : `+7900000${1000 + index * 37}`,
        photoUrl: await seedPhoto(services, login),
        createdAt: getPastTimestamp({ days: 400 - index * 5 }),
      }),
    ),
    ...PENDING_PEOPLE.map(([login, fullName, position, department], index) =>
      writeEmployee(services, {
        ...getAccountFields(login, fullName),
        position,
        department,
        approved: false,
        birthDate: getBirthDate(40 + index * 50),
        createdAt: getPastTimestamp({ hours: 2 + index * 9 }),
      }),
    ),
  ]);
}
