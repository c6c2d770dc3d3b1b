import { deriveId } from '@domain/ids';

/** `[login, fullName, position]` by department. The login is the part of the address before "@". */
export const PEOPLE_BY_DEPARTMENT = {
  Logistics: [
    ['employee', 'Emma Clarke', 'Logistics analyst'],
    ['colleague', 'Анна Орлова', 'Ведущий логист'],
    ['d.morozov', 'Дмитрий Морозов', 'Руководитель отдела'],
    ['t.safin', 'Тимур Сафин', 'Кладовщик склада в Орле'],
    ['o.bennett', 'Oliver Bennett', 'Route planner'],
    ['a.okafor', 'Amara Okafor', 'Customs specialist'],
    ['o.zaitsev', 'Олег Зайцев', 'Диспетчер'],
    ['r.galiev', 'Руслан Галиев', 'Начальник склада в Казани'],
    ['l.novak', 'Lucas Novak', 'Fleet coordinator'],
    ['n.belova', 'Наталья Белова', 'Специалист по закупке перевозок'],
  ],
  Finance: [
    ['v.gorlenko', 'Вера Горленко', 'Бухгалтер'],
    ['s.kuznetsova', 'Светлана Кузнецова', 'Главный бухгалтер'],
    ['h.walsh', 'Henry Walsh', 'Financial controller'],
    ['p.nair', 'Priya Nair', 'Financial analyst'],
    ['a.lebedev', 'Андрей Лебедев', 'Экономист'],
    ['y.frolova', 'Юлия Фролова', 'Бухгалтер по зарплате'],
    ['g.turner', 'Grace Turner', 'Treasury manager'],
  ],
  IT: [
    ['admin', 'Alex Morgan', 'Systems administrator'],
    ['i.orlov', 'Игорь Орлов', 'Инженер'],
    ['f.ilyin', 'Фёдор Ильин', 'Разработчик'],
    ['d.chen', 'Daniel Chen', 'Product engineer'],
    ['k.vlasova', 'Ксения Власова', 'Аналитик данных'],
    ['m.fischer', 'Mia Fischer', 'Security engineer'],
    ['a.sargsyan', 'Артём Саргсян', 'Специалист поддержки'],
    ['n.price', 'Noah Price', 'QA engineer'],
  ],
  HR: [
    ['hr', 'Maria Petrova', 'HR officer'],
    ['o.sokolova', 'Ольга Соколова', 'Специалист по кадрам'],
    ['c.evans', 'Chloe Evans', 'Benefits specialist'],
    ['d.yusupova', 'Диана Юсупова', 'Рекрутер'],
    ['t.makarova', 'Татьяна Макарова', 'Директор по персоналу'],
    ['b.hughes', 'Ben Hughes', 'Learning partner'],
  ],
  Sales: [
    ['p.smirnov', 'Пётр Смирнов', 'Менеджер по продажам'],
    ['i.rossi', 'Isabella Rossi', 'Key account manager'],
    ['m.volkov', 'Максим Волков', 'Коммерческий директор'],
    ['e.brooks', 'Ethan Brooks', 'Sales manager'],
    ['a.kovaleva', 'Алина Ковалёва', 'Менеджер по работе с клиентами'],
    ['s.nikitin', 'Сергей Никитин', 'Региональный менеджер'],
    ['z.ahmed', 'Zara Ahmed', 'Partnerships lead'],
    ['v.egorova', 'Валерия Егорова', 'Специалист по тендерам'],
  ],
  Procurement: [
    ['e.kim', 'Елена Ким', 'Менеджер по закупкам'],
    ['j.foster', 'Jack Foster', 'Category manager'],
    ['p.titov', 'Павел Титов', 'Руководитель закупок'],
    ['l.meyer', 'Laura Meyer', 'Contracts specialist'],
    ['g.nurieva', 'Гульнара Нуриева', 'Специалист по снабжению'],
    ['n.fomin', 'Николай Фомин', 'Инженер по качеству'],
  ],
  Communications: [
    ['editor', 'Sophie Reed', 'Internal communications editor'],
    ['d.romanova', 'Дарья Романова', 'Пресс-секретарь'],
    ['l.carter', 'Leo Carter', 'Designer'],
    ['p.guseva', 'Полина Гусева', 'Организатор мероприятий'],
    ['k.denisov', 'Кирилл Денисов', 'Копирайтер'],
  ],
  Management: [
    ['manager', 'James Whitfield', 'Chief operating officer'],
    ['v.gromov', 'Виктор Громов', 'Генеральный директор'],
    ['e.zhukova', 'Екатерина Жукова', 'Финансовый директор'],
    ['h.lindqvist', 'Hanna Lindqvist', 'General counsel'],
    ['i.pavlova', 'Ирина Павлова', 'Помощник директора'],
  ],
} as const;

/** `[login, fullName, position, department]` of the registrations that wait for approval. */
export const PENDING_PEOPLE = [
  ['pending', 'Tom Harris', 'Junior analyst', 'Finance'],
  ['m.krylova', 'Марина Крылова', 'Логист', 'Logistics'],
  ['e.tarasov', 'Егор Тарасов', 'Стажёр', 'IT'],
] as const;

export type Login =
  | (typeof PEOPLE_BY_DEPARTMENT)[keyof typeof PEOPLE_BY_DEPARTMENT][number][0]
  | (typeof PENDING_PEOPLE)[number][0];

export function getSeedEmployeeId(login: Login): string {
  return deriveId('seedEmployee', login);
}

export function getSeedEmployeeName(login: Login): string {
  const person = Object.values(PEOPLE_BY_DEPARTMENT)
    .flat()
    .find(([personLogin]) => personLogin === login);
  if (!person) throw new Error(`No approved employee in the seed: login=${login}`);
  return person[1];
}
