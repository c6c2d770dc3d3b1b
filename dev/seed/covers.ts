/** The covers are drawn on a 700 × 400 canvas; a card shows its middle 300 rows. */
function drawCover(topColor: string, bottomColor: string, shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="800" viewBox="0 0 700 400">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="700" height="400" fill="url(#sky)"/>${shapes.join('')}
  </svg>`;
}

function drawRect(x: number, y: number, width: number, height: number, fill: string, radius = 6) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawCircle(x: number, y: number, radius: number, fill: string) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawPath(path: string, fill: string) {
  return `<path d="${path}" fill="${fill}"/>`;
}

function drawLine(path: string, stroke: string, width: number) {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

function drawCloud(x: number, y: number) {
  return drawPath(`M${x} ${y}a14 14 0 0 1 4-27 24 24 0 0 1 46-6 17 17 0 1 1 12 33Z`, '#FFFFFFCC');
}

function drawFir(x: number, y: number, fill: string) {
  return drawPath(`M${x} ${y}l24 40h-12l22 38h-14l22 40h-84l22-40h-14l22-38h-12Z`, fill);
}

const WAREHOUSE = drawCover('#FFDDB0', '#FF9E8A', [
  drawCircle(560, 160, 62, '#FFF4E6'),
  drawCloud(70, 125),
  drawCloud(400, 105),
  drawPath('M0 250q120-60 260-20t440-10v180H0Z', '#E9837F'),
  drawPath('M70 180l170-62 170 62v125H70Z', '#8E3B5F'),
  drawLine('M60 182l180-66 180 66', '#5B2347', 12),
  drawCircle(240, 166, 14, '#FFDDB0'),
  repeatShape(3, (index) => drawRect(98 + index * 100, 208, 84, 100, '#FFD08A')),
  repeatShape(3, (index) =>
    drawLine(`M${110 + index * 100} 224h60m-60 15h60m-60 15h60`, '#E9A05C', 5),
  ),
  drawRect(0, 302, 700, 98, '#4A1F45', 0),
  repeatShape(8, (index) => drawRect(20 + index * 90, 334, 46, 5, '#8E3B5F')),
  drawRect(436, 220, 132, 74, '#FFFFFF', 8),
  drawRect(436, 264, 132, 10, '#D32F35', 0),
  drawPath('M574 240h36l24 28v26h-60Z', '#D32F35'),
  drawPath('M586 249h20l15 19h-35Z', '#FFF4E6'),
  ...[468, 604].map((x) => drawCircle(x, 298, 16, '#24102A') + drawCircle(x, 298, 6, '#FFDDB0')),
]);

const PRESENTATION = drawCover('#C3DAFF', '#8EA8FF', [
  drawPath('M90 0h50l130 400H-20Z', '#FFFFFF30'),
  drawPath('M560 0h50l110 400H430Z', '#FFFFFF30'),
  drawRect(200, 84, 320, 180, '#FFFFFF', 14),
  repeatShape(5, (index) =>
    drawRect(
      236 + index * 52,
      208 - index * 22,
      36,
      34 + index * 22,
      index === 4 ? '#D32F35' : '#8EA8FF',
    ),
  ),
  drawLine('M236 116h84m-84 18h52', '#3B4BA0', 7),
  drawCircle(140, 184, 18, '#F2C4A0'),
  drawRect(114, 206, 52, 70, '#D32F35', 22),
  drawRect(104, 240, 72, 60, '#3B4BA0'),
  drawRect(0, 290, 700, 110, '#5468C9', 0),
  repeatShape(9, (index) => {
    const [x, y] = [30 + index * 80, 304 + (index % 2) * 10];
    return drawCircle(x, y, 21, '#222A68') + drawRect(x - 36, y + 24, 72, 110, '#222A68', 30);
  }),
]);

const WINTER = drawCover('#2B2F77', '#9A86E0', [
  drawCircle(540, 120, 36, '#FFF6D6'),
  repeatShape(34, (index) =>
    drawCircle((index * 173) % 700, (index * index * 29) % 230, 1.5 + (index % 3) / 2, '#FFFFFFB0'),
  ),
  drawPath('M-20 300l170-160 100 96 110-130 170 170 70-70 120 110Z', '#5A54B5'),
  drawPath(
    'M150 140l44 42-30-8-16 16-14-14-26 4ZM360 106l56 56-38-12-18 22-18-20-28 8Z',
    '#EEF0FF',
  ),
  drawPath('M0 290q180-50 360-6t340-16v132H0Z', '#DCDDFB'),
  drawFir(80, 190, '#1E2A5E'),
  drawFir(150, 214, '#2C3E7A'),
  drawFir(620, 186, '#1E2A5E'),
  drawRect(420, 254, 100, 64, '#D32F35', 0),
  drawPath('M404 260l66-52 66 52Z', '#FFFFFF'),
  repeatShape(2, (index) => drawRect(436 + index * 42, 272, 26, 24, '#FFD98A', 4)),
  drawPath('M0 326q220 10 380-10t320 6v78H0Z', '#FFFFFF'),
]);

const HEALTH = drawCover('#D5F6E6', '#8FDDC4', [
  drawCircle(350, 200, 190, '#FFFFFF30'),
  drawCircle(350, 200, 138, '#FFFFFF50'),
  drawLine('M0 210h110l20-44 30 92 22-48h336l22-50 30 88 20-38h110', '#FFFFFF', 8),
  drawPath('M350 96l88 32v70c0 56-38 92-88 112-50-20-88-56-88-112v-70Z', '#0A8A66'),
  drawPath('M350 96l88 32v70c0 56-38 92-88 112Z', '#046C4E'),
  drawLine('M350 162v72m-36-36h72', '#FFFFFF', 24),
  drawLine('M130 92v24m-12-12h24M588 288v24m-12-12h24M560 84v16m-8-8h16', '#3DB890', 7),
]);

const CYCLING = drawCover('#BDEBF7', '#F1FBE4', [
  drawCircle(120, 120, 44, '#FFD86B'),
  drawCloud(470, 116),
  drawCloud(190, 100),
  drawPath('M0 260q150-70 330-14t370-26v180H0Z', '#A5DDA0'),
  ...[70, 610].map(
    (x) => drawRect(x - 5, 220, 10, 100, '#7A5238') + drawCircle(x, 206, 46, '#3E9E6E'),
  ),
  drawRect(0, 312, 700, 88, '#2F7F5D', 0),
  ...[256, 444].map((x) => drawLine(`M${x} 198a55 55 0 1 0 .1 0`, '#1F2937', 8)),
  drawLine('M256 253l52-82h108l-78 82Zm82 0-38-102m144 102-38-112', '#D32F35', 9),
  drawLine('M282 148h40m84-8h26q14 4 6 18', '#1F2937', 9),
  drawCircle(338, 253, 13, '#1F2937'),
]);

export const COVERS = {
  warehouse: WAREHOUSE,
  presentation: PRESENTATION,
  winter: WINTER,
  health: HEALTH,
  cycling: CYCLING,
};
