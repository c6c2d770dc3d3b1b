interface Portrait {
  background: string;
  skin: string;
  hair: string;
  shirt: string;
  hasLongHair: boolean;
}

/** The employees who have a photo, by login. */
export const PORTRAITS: Record<string, Portrait> = {
  editor: {
    background: '#FFD9B8',
    skin: '#F2C4A0',
    hair: '#8A3B1E',
    shirt: '#0E7490',
    hasLongHair: true,
  },
  hr: {
    background: '#D9CCFB',
    skin: '#F7D3B8',
    hair: '#3A2A22',
    shirt: '#BE185D',
    hasLongHair: true,
  },
  manager: {
    background: '#BFDBFE',
    skin: '#E9B893',
    hair: '#6B7280',
    shirt: '#1E3A5F',
    hasLongHair: false,
  },
  'd.morozov': {
    background: '#BBEBD5',
    skin: '#F2C4A0',
    hair: '#4A3222',
    shirt: '#B45309',
    hasLongHair: false,
  },
  'a.okafor': {
    background: '#FDE68A',
    skin: '#8D5A3B',
    hair: '#1F1712',
    shirt: '#046C4E',
    hasLongHair: true,
  },
  'd.chen': {
    background: '#FBCFE0',
    skin: '#EFC9A1',
    hair: '#17171C',
    shirt: '#1D4ED8',
    hasLongHair: false,
  },
};

export function drawPortrait({ background, skin, hair, shirt, hasLongHair }: Portrait): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="288" height="288" viewBox="0 0 96 96">
    <rect width="96" height="96" fill="${background}"/>
    ${hasLongHair ? `<path d="M26 42a22 24 0 0 1 44 0l3 32H23Z" fill="${hair}"/>` : ''}
    <ellipse cx="48" cy="100" rx="34" ry="30" fill="${shirt}"/>
    <rect x="41" y="56" width="14" height="22" rx="7" fill="${skin}"/>
    <ellipse cx="48" cy="44" rx="17" ry="20" fill="${skin}"/>
    <path d="M29 44c-3-32 41-32 38 0-3-7-6-10-11-13-7 5-20 3-27 13Z" fill="${hair}"/>
    <g fill="#1F2937"><circle cx="41.5" cy="45" r="1.7"/><circle cx="54.5" cy="45" r="1.7"/></g>
    <path d="M43 54q5 4 10 0" fill="none" stroke="#7F2D24" stroke-width="1.6" stroke-linecap="round"/>
  </svg>`;
}
