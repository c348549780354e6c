import { html } from '@phone-shop/domain';

const SVG_ATTRIBUTES =
  'xmlns="http://www.w3.org/2000/svg" font-family="Helvetica, Arial, sans-serif"';

type Field = [label: string, value: string];

function drawFields(fields: Field[], x: number, firstY: number): string {
  const elements = fields.map(
    ([label, value], index) => `<g transform="translate(${x} ${firstY + index * 96})">
      <text font-size="20" fill="#5F6775">${label}</text>
      <text y="38" font-size="32" font-weight="bold" fill="#11141A">${html`${value}`.toString()}</text>
    </g>`,
  );
  return elements.join('');
}

/** Returns the SVG of a generic sample card, which imitates no real identity document. */
export function drawIdCard(fullName: string): string {
  const fields: Field[] = [
    ['Adı Soyadı', fullName],
    ['Belge No', 'ÖRNEK 000000'],
    ['Geçerlilik', 'Geçersizdir'],
  ];
  return `<svg ${SVG_ATTRIBUTES} width="1000" height="750">
    <rect width="1000" height="750" fill="#8A6F57"/>
    <g transform="rotate(-2 500 375)">
      <rect x="96" y="132" width="820" height="510" rx="32" opacity="0.25"/>
      <rect x="90" y="120" width="820" height="510" rx="32" fill="#EAF2F8"/>
      <path d="M90 220v-68a32 32 0 0 1 32-32h756a32 32 0 0 1 32 32v68z" fill="#2F4471"/>
      <text x="130" y="184" font-size="36" font-weight="bold" fill="#FFF">ÖRNEK KİMLİK</text>
      <rect x="130" y="270" width="240" height="300" rx="16" fill="#CAD7E6"/>
      <circle cx="250" cy="385" r="58" fill="#8598B3"/>
      <path d="M150 570a100 110 0 0 1 200 0z" fill="#8598B3"/>
      ${drawFields(fields, 420, 310)}
    </g>
  </svg>`;
}

/** Returns the SVG of a signed and stamped sheet of paper on a desk. */
export function drawPaper(title: string, fields: Field[]): string {
  return `<svg ${SVG_ATTRIBUTES} width="800" height="1060">
    <rect width="800" height="1060" fill="#4B5262"/>
    <g transform="rotate(1.5 400 530)">
      <rect x="76" y="72" width="660" height="930" opacity="0.3"/>
      <rect x="70" y="62" width="660" height="930" fill="#FDFCF8"/>
      <text x="120" y="170" font-size="46" font-weight="bold" fill="#2F4471">${title}</text>
      <path d="M120 205h560" stroke="#2F4471" stroke-width="4"/>
      ${drawFields(fields, 120, 275)}
      <path d="M120 690h560m-560 32h520m-520 32h340" stroke="#D5D8DD" stroke-width="10"/>
      <path d="M130 900c50-110 60-40 40 0s60-70 60-25 40-30 50-5 40-5 70-15" fill="none" stroke="#2450E6" stroke-width="4"/>
      <g transform="translate(570 870) rotate(-14)" opacity="0.7">
        <circle r="76" fill="none" stroke="#C42533" stroke-width="5"/>
        <text y="11" font-size="32" font-weight="bold" fill="#C42533" text-anchor="middle">ÖRNEK</text>
      </g>
    </g>
  </svg>`;
}
