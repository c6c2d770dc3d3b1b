import type { ScriptFile } from './chatScript';

const PHOTO_SIZE = { width: 960, height: 640 };

function createPhoto(shapes: string) {
  const { width, height } = PHOTO_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return { kind: 'photo', svg, ...PHOTO_SIZE } satisfies ScriptFile;
}

function drawRack(left: number): string {
  const shelves = [250, 380, 510].map((shelfTop, shelfIndex) => {
    const boxes = [0, 1, 2].map((boxIndex) => {
      const height = 62 + ((shelfIndex * 2 + boxIndex + left) % 3) * 17;
      const x = left + 20 + boxIndex * 74;
      const y = shelfTop - height;
      return `<rect x="${x}" y="${y}" width="66" height="${height}" rx="4" fill="${boxIndex === shelfIndex ? '#C68A4E' : '#DDA566'}"/>
        <rect x="${x + 27}" y="${y}" width="12" height="24" fill="#F5DDB5"/>
        <rect x="${x + 8}" y="${shelfTop - 22}" width="24" height="13" fill="#FFFFFF"/>`;
    });
    return `${boxes.join('')}<rect x="${left}" y="${shelfTop}" width="254" height="14" fill="#F97316"/>`;
  });
  return `${shelves.join('')}<path d="M${left + 6} 130V560M${left + 248} 130V560" stroke="#1D4ED8" stroke-width="12"/>`;
}

function drawLamp(x: number): string {
  return `<path d="M${x - 30} 70L${x - 150} 540H${x + 150}L${x + 30} 70Z" fill="#FFFFFF" opacity="0.35"/>
    <path d="M${x} 0V44" stroke="#334155" stroke-width="4"/>
    <path d="M${x - 36} 72a36 32 0 0 1 72 0Z" fill="#334155"/>`;
}

function drawFir([x, y, scale]: number[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <rect x="-8" y="-24" width="16" height="24" fill="#5B3A29"/>
    <path d="M0-220L44-140H24L62-78H38L80-20H-80L-38-78H-62L-24-140H-44Z" fill="#14604F"/></g>`;
}

const FIR_POSITIONS = [
  [330, 410, 0.5],
  [690, 420, 0.6],
  [220, 470, 0.9],
  [800, 500, 1.1],
  [80, 580, 1.6],
  [920, 620, 1.7],
];

export const WAREHOUSE_PHOTO = createPhoto(`
  <rect width="960" height="640" fill="#CBD5E1"/><rect y="540" width="960" height="100" fill="#64748B"/>
  <path d="M0 602H960" stroke="#FACC15" stroke-width="8" stroke-dasharray="60 28"/>
  ${[187, 480, 773].map(drawLamp).join('')}${[60, 353, 646].map(drawRack).join('')}`);

export const PARK_PHOTO = createPhoto(`
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#93C5FD"/><stop offset="1" stop-color="#FED7AA"/></linearGradient>
  <rect width="960" height="420" fill="url(#sky)"/><circle cx="520" cy="330" r="90" fill="#FFF7D6"/>
  <path d="M0 360Q240 290 480 370T960 340V640H0Z" fill="#86C5A0"/>
  <path d="M0 450Q300 380 560 430T960 430V640H0Z" fill="#4FA37C"/>
  <path d="M490 372Q420 440 500 500T330 640H640Q700 540 580 480T520 380Z" fill="#F3E3C3"/>
  ${FIR_POSITIONS.map(drawFir).join('')}`);

export const ROUTE_REPORT: ScriptFile = {
  kind: 'document',
  name: 'Route costs, Q4.pdf',
  title: 'Route costs, Q4',
  lines: [
    'Moscow - Kazan: 412 trips, cost per pallet down 6%',
    'Moscow - Oryol: 268 trips, cost per pallet down 2%',
    'Kazan - Samara: 97 trips, cost per pallet up 4%',
  ],
};

export const CARRIER_RATES: ScriptFile = {
  kind: 'document',
  name: 'Тарифы перевозчика.pdf',
  title: 'Volga Freight: rates per trip',
  lines: ['Moscow - Kazan, 20 t: RUB 68,000', 'Kazan - Samara, 20 t: RUB 34,500'],
};
