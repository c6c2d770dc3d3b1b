import type { COVERS } from './covers';

interface PostTexts {
  title: string;
  body: string;
  place?: string;
}

export interface PostSample {
  /** Negative for a scheduled post. */
  ageHours: number;
  isDraft?: boolean;
  mustRead?: boolean;
  cover?: keyof typeof COVERS;
  event?: { dayOffset: number; startHour: number; durationHours: number };
  ru: PostTexts;
  en: PostTexts;
}

export const POST_SAMPLES: PostSample[] = [
  {
    ageHours: 0.6,
    cover: 'warehouse',
    ru: {
      title: 'Открыли новый логистический центр в Казани',
      body: 'Доставка по Поволжью станет быстрее на сутки. Рассказываем, как всё устроено.\n\nВ центре 18 000 квадратных метров и 24 погрузочных дока. Здесь работают 120 человек, а руководит складом Руслан Галиев. Первые машины уже ушли в Самару и Уфу.\n\nСпасибо всем, кто готовил запуск. Хотите приехать на экскурсию? Напишите на r.galiev@example.com.',
    },
    en: {
      title: 'Our new logistics centre in Kazan is open',
      body: 'Deliveries across the Volga region will arrive a day sooner. Here is how it works.\n\nThe centre has 18,000 square metres and 24 loading docks. A team of 120 works there, led by Ruslan Galiev. The first trucks have already left for Samara and Ufa.\n\nThank you to everyone who prepared the launch. Want a tour? Write to r.galiev@example.com.',
    },
  },
  {
    ageHours: 9,
    cover: 'presentation',
    event: { dayOffset: 9, startHour: 15, durationHours: 1.5 },
    ru: {
      title: 'Итоги квартала: общая встреча',
      body: 'Подведём итоги и расскажем о планах. В конце встречи руководители ответят на вопросы, присланные через приложение.\n\nТрансляция для филиалов: https://example.com/live',
      place: 'Конференц-зал, 3 этаж',
    },
    en: {
      title: 'Quarterly all-hands meeting',
      body: 'We will review the results and share our plans. At the end, management will answer the questions sent through the app.\n\nLive stream for the branches: https://example.com/live',
      place: 'Conference hall, 3rd floor',
    },
  },
  {
    ageHours: 31,
    mustRead: true,
    ru: {
      title: 'Новые правила пропускного режима',
      body: 'Со следующего месяца вход в офис и на склады — только по новым картам.\n\nПолучите карту на ресепшене в будний день с 9:00 до 18:00. Возьмите с собой паспорт и старый пропуск.\n\nГостей нужно регистрировать за день до визита: https://example.com/visitors',
    },
    en: {
      title: 'New building access rules',
      body: 'From next month, only the new cards will open the office and the warehouses.\n\nCollect yours at reception on any weekday from 9:00 to 18:00. Bring your ID and your old pass.\n\nRegister guests a day before their visit: https://example.com/visitors',
    },
  },
  {
    ageHours: 58,
    cover: 'health',
    ru: {
      title: 'В страховку теперь можно включить детей',
      body: 'В программе «Семья» появились педиатр и вызов врача на дом.\n\nЧтобы подключиться, откройте «Сервисы» → «Медстраховка» и добавьте близких. Полисы будут готовы за три рабочих дня.',
    },
    en: {
      title: 'Medical insurance now covers children',
      body: 'The Family program adds a paediatrician and home visits.\n\nTo join, open Services → Medical insurance and add your relatives. The policies take three working days.',
    },
  },
  {
    ageHours: 83,
    cover: 'winter',
    event: { dayOffset: 20, startHour: 9, durationHours: 33 },
    ru: {
      title: 'Два дня в горах всей командой',
      body: 'Прогулки, баня и ужин у камина. Можно с семьёй.\n\nАвтобус отправляется от главного входа. Отметьтесь заранее, чтобы мы забронировали домики.',
      place: 'База отдыха «Сосны»',
    },
    en: {
      title: 'Two days in the mountains',
      body: 'Walks, a sauna and dinner by the fire. Families are welcome.\n\nThe bus leaves from the main entrance. Reply early so that we can book the cabins.',
      place: 'Sosny lodge',
    },
  },
  {
    ageHours: 132,
    ru: {
      title: '98,4% заказов доставлены вовремя',
      body: 'Это лучший квартал в истории компании. Больше всего помогли новые ночные маршруты, которые предложили наши диспетчеры.',
    },
    en: {
      title: '98.4% of orders arrived on time',
      body: 'This is the best quarter in our history. The new night routes, proposed by our dispatchers, made the biggest difference.',
    },
  },
  {
    ageHours: -33,
    cover: 'cycling',
    ru: {
      title: 'Крытая велопарковка открыта',
      body: 'На подземной парковке появились 24 места для велосипедов, насос и набор инструментов. Вход — по вашему пропуску.',
    },
    en: {
      title: 'Covered bicycle parking is here',
      body: 'The underground car park now has 24 bicycle spaces, a pump and a tool kit. Your pass opens the gate.',
    },
  },
  {
    ageHours: 4,
    isDraft: true,
    ru: {
      title: 'Ищем наставников для стажёров',
      body: 'К нам придут двенадцать стажёров. Если вы готовы уделять новичку два часа в неделю, напишите на b.hughes@example.com.',
    },
    en: {
      title: 'Mentors wanted for our interns',
      body: 'Twelve interns are joining us. If you can give one of them two hours a week, write to b.hughes@example.com.',
    },
  },
];
