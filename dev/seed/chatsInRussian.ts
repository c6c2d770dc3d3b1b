import { CARRIER_RATES, PARK_PHOTO, WAREHOUSE_PHOTO } from './chatFiles';
import type { ChatScript } from './chatScript';
import { getSeedEmployeeId } from './people';

export const RUSSIAN_CHATS: ChatScript[] = [
  {
    title: 'Отдел логистики',
    members: ['colleague', 'd.morozov', 'n.belova', 'o.zaitsev', 't.safin', 'r.galiev'],
    unreadCounts: { colleague: 2, 't.safin': 4 },
    pinnedBy: ['colleague'],
    exchanges: [
      {
        start: { daysAgo: 2, hour: 11 },
        messages: [
          [
            'colleague',
            '',
            { event: { type: 'added', employeeIds: [getSeedEmployeeId('r.galiev')] } },
          ],
          ['colleague', 'Знакомьтесь: Руслан отвечает за новый склад в Казани.'],
          [
            'r.galiev',
            'Всем привет! По приёмке и отгрузкам пишите сразу мне.',
            { reactions: { '👍': ['d.morozov', 'o.zaitsev'] } },
          ],
        ],
      },
      {
        start: { daysAgo: 1, hour: 14 },
        messages: [
          [
            'r.galiev',
            'Стеллажи собрали. Первые машины ждём в понедельник.',
            { file: WAREHOUSE_PHOTO, reactions: { '🔥': ['colleague', 'd.morozov', 't.safin'] } },
          ],
          ['t.safin', 'Нам бы в Орёл такие'],
          ['colleague', 'Запись на разгрузку уже открыта: https://docks.example.com/kazan'],
        ],
      },
      {
        start: { minutesAgo: 18 },
        messages: [
          [
            'n.belova',
            'Пришли новые тарифы. Посмотрите, пожалуйста, до встречи.',
            {
              file: CARRIER_RATES,
              reactions: { '👍': ['colleague', 'd.morozov', 'o.zaitsev'], '😮': ['r.galiev'] },
            },
          ],
          ['colleague', 'Спасибо, уже смотрю', { replyOffset: 1 }],
          [
            'd.morozov',
            '@Анна Орлова обнови цифры по Самаре во втором разделе',
            { isEdited: true },
          ],
          ['n.belova', 'Встречаемся в 15:00'],
        ],
      },
    ],
  },
  {
    members: ['colleague', 'p.smirnov'],
    unreadCounts: { colleague: 2 },
    exchanges: [
      {
        start: { minutesAgo: 40 },
        messages: [
          ['colleague', 'Пётр, с днём рождения! 🎂', { reactions: { '❤️': ['p.smirnov'] } }],
          ['p.smirnov', 'Спасибо! И тебя!'],
          ['p.smirnov', 'Торт берём один на двоих? 🎉'],
        ],
      },
    ],
  },
  {
    members: ['colleague', 'e.kim'],
    unreadCounts: { 'e.kim': 1 },
    exchanges: [
      {
        start: { minutesAgo: 62 },
        messages: [
          ['e.kim', 'Аня, сколько паллет заказывать для Казани?'],
          ['colleague', 'Шестьсот, с запасом', { replyOffset: 1 }],
        ],
      },
    ],
  },
  {
    title: 'Новый офис',
    members: [
      'i.pavlova',
      'colleague',
      'i.orlov',
      'f.ilyin',
      'v.gorlenko',
      'o.sokolova',
      'p.guseva',
      'hr',
    ],
    unreadCounts: { colleague: 4 },
    mutedBy: ['colleague'],
    exchanges: [
      {
        start: { daysAgo: 1, hour: 17 },
        messages: [
          [
            'i.pavlova',
            'В пятницу переезжаем на четвёртый этаж. Коробки можно взять на ресепшене.',
          ],
          ['f.ilyin', 'А кофемашина переезжает?'],
          ['i.pavlova', 'Первой.', { replyOffset: 1, reactions: { '😂': ['f.ilyin', 'i.orlov'] } }],
          ['i.orlov', 'Схема рассадки готова'],
        ],
      },
    ],
  },
  {
    members: ['colleague', 'd.morozov'],
    exchanges: [
      {
        start: { daysAgo: 1, hour: 12 },
        messages: [
          ['d.morozov', 'Бухгалтерия просит оригиналы за прошлый месяц. Успеешь собрать сегодня?'],
          ['colleague', 'Накладные на столе', { reactions: { '🙏': ['d.morozov'] } }],
        ],
      },
    ],
  },
  {
    members: ['colleague', 's.kuznetsova'],
    exchanges: [
      {
        start: { daysAgo: 4, hour: 10 },
        messages: [
          ['colleague', 'Светлана, авансовый отчёт по командировке приняли?'],
          ['s.kuznetsova', 'Да, деньги придут вместе с зарплатой.'],
          ['s.kuznetsova', '', { deleted: true }],
        ],
      },
    ],
  },
  {
    title: 'Беговой клуб',
    members: ['o.zaitsev', 'colleague', 'k.vlasova', 'a.lebedev', 'd.yusupova'],
    exchanges: [
      {
        start: { daysAgo: 8, hour: 9 },
        messages: [
          [
            'k.vlasova',
            'Ради такого стоило встать пораньше',
            { file: PARK_PHOTO, reactions: { '❤️': ['colleague'] } },
          ],
          ['o.zaitsev', 'В субботу в парке, у главного входа'],
        ],
      },
    ],
  },
];
