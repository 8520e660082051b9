const WIDTH = 1200;
const HEIGHT = 675;

export const DRAWING_ASPECT_RATIO = WIDTH / HEIGHT;

function drawScene(topColor: string, bottomColor: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="background" x2="0.3" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#background)"/>${shapes}</svg>`;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawSpeaker(x: number, jacketColor: string): string {
  return `<g transform="translate(${x})">
    <path d="M-50 0h100l190 620h-480z" fill="#FFF" opacity=".1"/>
    <rect x="-72" y="318" width="144" height="160" rx="60" fill="${jacketColor}"/>
    <circle cy="254" r="56" fill="#1E1B4B"/><circle cy="272" r="46" fill="#F5C9A3"/>
    <path d="M-50 262q10-62 62-50t38 50q-44-8-60-30-14 24-40 30z" fill="#1E1B4B"/>
    <path d="M-100 420h200l-24 200h-152z" fill="#312E81"/>
    <rect x="-116" y="404" width="232" height="28" rx="12" fill="#EDE9FE"/>
    <circle cy="510" r="28" fill="${jacketColor}"/></g>`;
}

function drawPine(x: number, y: number, scale: number): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="#134E4A"
    d="M0-130 34-70H18l32 50H28l30 44H8v26H-8V24h-50l30-44h-22l32-50h-16z"/>`;
}

export const DEBATE = drawScene(
  '#7C3AED',
  '#DB2777',
  `${drawSpeaker(270, '#FBBF24')}${drawSpeaker(930, '#38BDF8')}
  <path d="M440 90h200a36 36 0 0 1 36 36v60a36 36 0 0 1-36 36H470l-66 44 8-58a36 36 0 0 1-8-22v-60a36 36 0 0 1 36-36z" fill="#FFF"/>
  <path d="M452 136h176M452 176h110" stroke="#7C3AED" stroke-width="16" stroke-linecap="round"/>
  <path d="M570 256h180a36 36 0 0 1 36 36v40l36 56-72-14H570a36 36 0 0 1-36-36v-46a36 36 0 0 1 36-36z" fill="#FDE68A"/>
  ${repeatShape(3, (index) => `<circle cx="${610 + index * 50}" cy="315" r="13" fill="#B45309"/>`)}
  <rect y="610" width="1200" height="65" fill="#2E1065"/>
  ${repeatShape(11, (index) => `<circle cx="${50 + index * 110}" cy="${640 + (index % 2) * 16}" r="46" fill="#1E1B4B"/>`)}`,
);

export const MOUNTAINS = drawScene(
  '#60A5FA',
  '#FDE7C7',
  `<circle cx="920" cy="190" r="120" fill="#FFF" opacity=".25"/><circle cx="920" cy="190" r="74" fill="#FEF3C7"/>
  <path d="M0 430 210 210l130 120 200-220 250 270 150-100 260 190v205H0z" fill="#6B8FC7"/>
  <path d="m540 110 96 104-56-16-36 46-42-48-58 20zM210 210l66 61-44-8-26 32-22-30-32 4z" fill="#FFF"/>
  <path d="M0 500q260-150 560-30t640-50v255H0z" fill="#3F8F8A"/>
  <path d="M0 600q380-130 720-30t480-20v125H0z" fill="#1F6F5C"/>
  <path d="M520 675q130-50 60-90t90-90" fill="none" stroke="#FDE68A" stroke-width="10" stroke-dasharray="4 24" stroke-linecap="round"/>
  ${repeatShape(4, (index) => drawPine(70 + index * 88, 590 + (index % 2) * 34, 1.3 - index * 0.16))}
  ${repeatShape(3, (index) => drawPine(960 + index * 92, 590 + (index % 2) * 26, 0.8 + index * 0.22))}`,
);

export const COFFEE = drawScene(
  '#E9B985',
  '#B9773F',
  `${repeatShape(5, (index) => `<path d="M0 ${index * 150 + 40}h1200" stroke="#7C4A21" stroke-width="3" opacity=".25"/>`)}
  <circle cx="574" cy="356" r="270" fill="#5B3410" opacity=".2"/><circle cx="560" cy="338" r="270" fill="#0F766E"/>
  <rect x="720" y="302" width="150" height="72" rx="36" fill="#F5F5F4"/>
  <circle cx="560" cy="338" r="200" fill="#FFF"/><circle cx="560" cy="338" r="172" fill="#A8632B"/>
  <path d="M560 460C400 360 430 230 505 236q40 4 55 48 15-44 55-48c75-6 105 124-55 224z" fill="#FDF3E1"/>
  <path d="M560 410c-84-56-70-112-34-110q24 2 34 30 10-28 34-30c36-2 50 54-34 110z" fill="none" stroke="#D9A066" stroke-width="10"/>
  ${repeatShape(6, (index) => `<g transform="translate(${980 + (index % 3) * 62} ${90 + index * 96}) rotate(${index * 50})"><ellipse rx="32" ry="22" fill="#4A2A12"/><path d="M-30 0q15-9 30 0t30 0" stroke="#B9773F" stroke-width="4" fill="none"/></g>`)}
  <rect x="-60" y="150" width="250" height="400" rx="18" fill="#FFFBEB" transform="rotate(-9 60 350)"/>`,
);

const CODE_COLORS = ['#60A5FA', '#F472B6', '#86EFAC', '#FCD34D'];

export const LAPTOP = drawScene(
  '#1E3A8A',
  '#0F766E',
  `<circle cx="1050" cy="80" r="240" fill="#FFF" opacity=".07"/><rect y="570" width="1200" height="105" fill="#0B2540"/>
  <rect x="290" y="100" width="620" height="440" rx="28" fill="#CBD5E1"/><rect x="310" y="120" width="580" height="400" rx="14" fill="#0F172A"/>
  ${repeatShape(9, (index) => `<path d="M${355 + (index % 3) * 40} ${168 + index * 38}h${90 + ((index * 67) % 130)}m30 0h${50 + ((index * 43) % 120)}" stroke="${CODE_COLORS[index % CODE_COLORS.length]}" stroke-width="14" stroke-linecap="round"/>`)}
  <path d="M220 540h760q0 40-44 40H264q-44 0-44-40z" fill="#E2E8F0"/>
  <rect x="1030" y="470" width="84" height="108" rx="16" fill="#FBBF24"/><path d="M1114 496q48 26 0 56" stroke="#FBBF24" stroke-width="14" fill="none"/>
  <path d="M125 490q-80-70-50-150 60 50 50 150zm0 0q0-130 70-170 10 100-70 170z" fill="#4ADE80"/><path d="M76 486h100l-14 92H90z" fill="#FB7185"/>`,
);

export const CITY = drawScene(
  '#4338CA',
  '#FDBA74',
  `<circle cx="380" cy="350" r="110" fill="#FEF3C7"/>
  <path d="M0 400q180-130 380-30t400-50 420 40v315H0z" fill="#7E5BB5"/>
  <path d="M760 675V170q170 130 170 505z" fill="#3B4BA8"/>
  ${repeatShape(12, (index) => {
    const top = 400 + ((index * 73) % 150);
    const windows = repeatShape(
      8,
      (slot) =>
        `<rect x="${index * 102 + 18 + (slot % 2) * 36}" y="${top + 24 + Math.floor(slot / 2) * 42}" width="18" height="20" fill="#FDE68A" opacity="${(index + slot * 2) % 3 === 0 ? 0.2 : 1}"/>`,
    );
    return `<rect x="${index * 102}" y="${top}" width="92" height="300" fill="#1E1B4B"/>${windows}`;
  })}`,
);

export const SAPLINGS = drawScene(
  '#7DD3FC',
  '#ECFCCB',
  `<path d="M150 170a50 50 0 0 1 60-60 70 70 0 0 1 130 10 40 40 0 0 1 10 80H190a40 40 0 0 1-40-30z" fill="#FFF"/>
  <circle cx="1010" cy="130" r="64" fill="#FDE047"/>
  <path d="M0 430q300-110 620-20t580-40v305H0z" fill="#86C96B"/><path d="M0 540q500-90 1200 0v135H0z" fill="#4D9F4A"/>
  ${repeatShape(4, (index) => `<g transform="translate(${200 + index * 270} ${600 - (index % 2) * 40}) scale(${1.2 - (index % 2) * 0.3})"><ellipse rx="70" ry="18" fill="#6B4423"/><rect x="-7" y="-170" width="14" height="170" fill="#854D0E"/><circle cy="-210" r="66" fill="#15803D"/><circle cx="-44" cy="-168" r="44" fill="#16A34A"/><circle cx="44" cy="-172" r="48" fill="#22C55E"/></g>`)}`,
);
