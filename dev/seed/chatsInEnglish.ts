import { PARK_PHOTO, ROUTE_REPORT, WAREHOUSE_PHOTO } from './chatFiles';
import type { ChatScript } from './chatScript';
import { getSeedEmployeeId } from './people';

export const ENGLISH_CHATS: ChatScript[] = [
  {
    title: 'Route planning',
    members: ['employee', 'o.bennett', 'a.okafor', 'l.novak', 'manager', 'j.foster', 'p.nair'],
    unreadCounts: { employee: 2, manager: 5 },
    pinnedBy: ['employee'],
    exchanges: [
      {
        start: { daysAgo: 2, hour: 10 },
        messages: [
          [
            'employee',
            '',
            { event: { type: 'added', employeeIds: [getSeedEmployeeId('p.nair')] } },
          ],
          ['employee', 'Priya joins us from Finance for the quarterly review.'],
          [
            'p.nair',
            'Hello, everyone! I promise to ask about fuel costs only twice a day.',
            { reactions: { '😂': ['employee', 'l.novak', 'o.bennett'] } },
          ],
        ],
      },
      {
        start: { daysAgo: 1, hour: 15 },
        messages: [
          [
            'l.novak',
            'The racks in Kazan are up. The first trucks arrive on Monday.',
            { file: WAREHOUSE_PHOTO, reactions: { '🔥': ['employee', 'manager'] } },
          ],
          ['manager', 'Two weeks early. Well done, all of you.'],
          ['employee', 'Dock slots are open for booking: https://docks.example.com/kazan'],
        ],
      },
      {
        start: { minutesAgo: 16 },
        messages: [
          [
            'a.okafor',
            'The quarterly report is ready. Please read it before we meet.',
            {
              file: ROUTE_REPORT,
              reactions: {
                '👍': ['employee', 'l.novak', 'p.nair', 'j.foster'],
                '🔥': ['o.bennett'],
              },
            },
          ],
          ['employee', 'Thanks, reading it now', { replyOffset: 1 }],
          [
            'o.bennett',
            '@Emma Clarke could you update the Samara figures in section 2?',
            { isEdited: true },
          ],
          ['a.okafor', 'We meet at 15:00, room 304'],
        ],
      },
    ],
  },
  {
    members: ['employee', 'o.bennett'],
    unreadCounts: { employee: 2 },
    exchanges: [
      {
        start: { minutesAgo: 48 },
        messages: [
          ['employee', 'Happy birthday, Oliver! 🎂', { reactions: { '❤️': ['o.bennett'] } }],
          ['o.bennett', 'Thank you!'],
          ['o.bennett', 'There is cake in the kitchen 🎉'],
        ],
      },
    ],
  },
  {
    members: ['employee', 'hr'],
    exchanges: [
      {
        start: { daysAgo: 1, hour: 11 },
        messages: [
          [
            'employee',
            'Hi Maria! Can I add my daughter to my insurance in the middle of the year?',
          ],
          ['hr', 'Yes. Send a request from Services with her name and date of birth.'],
          [
            'hr',
            'Cover starts on the first of the next month.',
            { reactions: { '🙏': ['employee'] } },
          ],
          ['employee', 'Perfect, thank you'],
        ],
      },
    ],
  },
  {
    title: 'Office move',
    members: [
      'admin',
      'employee',
      'editor',
      'hr',
      'd.chen',
      'm.fischer',
      'l.carter',
      'h.walsh',
      'c.evans',
    ],
    unreadCounts: { employee: 4, hr: 2 },
    mutedBy: ['employee'],
    exchanges: [
      {
        start: { daysAgo: 1, hour: 17 },
        messages: [
          [
            'admin',
            'We move to the fourth floor on Friday. Label your monitor and leave the cables to us.',
          ],
          ['h.walsh', 'What about the plants?'],
          ['c.evans', 'They travel with us. The ficus has its own trolley.', { replyOffset: 1 }],
          ['editor', 'The seating plan is by the lifts'],
        ],
      },
    ],
  },
  {
    members: ['employee', 'colleague'],
    exchanges: [
      {
        start: { daysAgo: 2, hour: 14 },
        messages: [
          ['employee', 'Anna, how do you say “waybill” in Russian? A driver is waiting.'],
          ['colleague', 'Накладная 🙂', { reactions: { '🙏': ['employee'] } }],
          ['employee', 'Спасибо! It worked'],
        ],
      },
    ],
  },
  {
    members: ['employee', 'admin'],
    unreadCounts: { admin: 1 },
    exchanges: [
      {
        start: { daysAgo: 4, hour: 9 },
        messages: [
          ['employee', 'The VPN drops every ten minutes since the update.'],
          ['admin', '', { deleted: true }],
          ['admin', 'I have renewed your certificate. Restart the laptop and try again.'],
          ['employee', 'Stable now, thanks!'],
        ],
      },
    ],
  },
  {
    title: 'Running club',
    members: ['b.hughes', 'employee', 'z.ahmed', 'n.price', 'editor'],
    exchanges: [
      {
        start: { daysAgo: 8, hour: 9 },
        messages: [
          [
            'z.ahmed',
            'Worth the early alarm',
            { file: PARK_PHOTO, reactions: { '❤️': ['employee', 'editor'] } },
          ],
          ['e.brooks', '', { event: { type: 'left', newAdminId: null } }],
          ['b.hughes', 'Same gate next week, an easy 5 km'],
        ],
      },
    ],
  },
  {
    members: ['employee', 'k.denisov'],
    exchanges: [
      {
        start: { daysAgo: 26, hour: 16 },
        messages: [
          ['k.denisov', 'Today is my last day. Sophie takes over the story about your team.'],
          ['employee', 'Good luck, Kirill!'],
        ],
      },
    ],
  },
  {
    members: ['editor', 'manager'],
    unreadCounts: { editor: 1 },
    exchanges: [
      {
        start: { minutesAgo: 90 },
        messages: [
          ['editor', 'James, could you give me two sentences on the Kazan hub for the newsletter?'],
          [
            'manager',
            'Deliveries along the Volga now take a day less. The team did it two weeks early.',
          ],
        ],
      },
    ],
  },
];
