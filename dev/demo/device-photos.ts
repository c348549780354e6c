import { isColourKey, type DeviceRow } from '@phone-shop/domain';
import { deviceColors } from '../../apps/mobile/src/ui/tokens';

type Phone = Pick<DeviceRow, 'brand' | 'modelText' | 'colour'>;

// A phone is 400 by 820 units, centred on the origin.
const BODY = 'x="-200" y="-410" width="400" height="820" rx="64"';
const PANEL = 'x="-193" y="-403" width="386" height="806" rx="58"';

function drawDefinitions(bodyColor: string): string {
  return `<defs>
    <radialGradient id="backdrop" cx="0.45" cy="0.35" r="0.85">
      <stop stop-color="#FFFFFF"/><stop offset="1" stop-color="#D3D7DF"/>
    </radialGradient>
    <linearGradient id="gloss" x2="1" y2="1">
      <stop stop-color="#FFF" stop-opacity="0.38"/><stop offset="0.5" stop-color="#FFF" stop-opacity="0"/>
      <stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.16"/>
    </linearGradient>
    <radialGradient id="lens" cx="0.4" cy="0.35">
      <stop stop-color="#3D4F8F"/><stop offset="1" stop-color="#07080C"/>
    </radialGradient>
    <linearGradient id="wallpaper" x2="0.5" y2="1">
      <stop stop-color="#141B3D"/><stop offset="0.55" stop-color="#4459C4"/><stop offset="1" stop-color="${bodyColor}"/>
    </linearGradient>
    <radialGradient id="shadow"><stop stop-opacity="0.34"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <clipPath id="display"><rect x="-182" y="-392" width="364" height="784" rx="48"/></clipPath>
  </defs>`;
}

function drawLens(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})">
    <circle cx="2" cy="5" r="40" opacity="0.18"/>
    <circle r="37" fill="#0B0C10" stroke="#B9BDC6" stroke-width="5"/>
    <circle r="19" fill="url(#lens)" stroke="#23262F" stroke-width="3"/>
    <circle cx="-7" cy="-8" r="4" fill="#FFF" opacity="0.7"/>
  </g>`;
}

function drawCameras({ brand, modelText }: Phone): string {
  const flash =
    '<circle cx="-44" cy="-350" r="12" fill="#FBF3DA" stroke="#0003" stroke-width="2"/>';
  if (brand !== 'Apple') {
    return drawLens(-125, -330) + drawLens(-125, -235) + drawLens(-125, -140) + flash;
  }
  const lenses = modelText.includes('Pro')
    ? drawLens(-128, -338) + drawLens(-128, -250) + drawLens(-48, -290)
    : drawLens(-122, -332) + drawLens(-52, -258);
  return `<rect x="-175" y="-382" width="186" height="186" rx="48" opacity="0.12"/>
    <rect x="-179" y="-388" width="186" height="186" rx="48" fill="#FFF3" stroke="#FFF7" stroke-width="2"/>
    ${lenses}${flash}`;
}

function drawBody(bodyColor: string): string {
  return `<ellipse cy="418" rx="270" ry="30" fill="url(#shadow)"/>
    <path d="M201-200v110M-201-230v60m0 24v60" stroke="${bodyColor}" stroke-width="8" stroke-linecap="round"/>
    <rect ${BODY} fill="${bodyColor}"/><rect ${BODY} opacity="0.2"/>`;
}

function drawBack(phone: Phone, bodyColor: string): string {
  return `${drawBody(bodyColor)}<rect ${PANEL} fill="${bodyColor}"/><rect ${PANEL} fill="url(#gloss)"/>
    ${drawCameras(phone)}`;
}

function drawFront({ brand }: Phone, bodyColor: string): string {
  const cutoutWidth = brand === 'Apple' ? 110 : 26;
  return `${drawBody(bodyColor)}<rect ${PANEL} fill="#07080C"/>
    <g clip-path="url(#display)" fill="#FFF">
      <rect ${PANEL} fill="url(#wallpaper)"/>
      <circle cx="150" cy="260" r="300" opacity="0.13"/><circle cx="-150" cy="400" r="280" opacity="0.15"/>
      <text y="-205" font-family="Helvetica, Arial, sans-serif" font-size="104" font-weight="bold" text-anchor="middle">10:08</text>
      <rect x="-62" y="370" width="124" height="6" rx="3"/>
    </g>
    <rect x="${-cutoutWidth / 2}" y="-376" width="${cutoutWidth}" height="26" rx="13" fill="#07080C"/>`;
}

/** Returns three studio photos as SVG: both sides, the display and a close-up of the cameras. */
export function drawPhonePhotos(phone: Phone): string[] {
  const bodyColor =
    deviceColors[phone.colour && isColourKey(phone.colour) ? phone.colour : 'unknown'];
  const back = drawBack(phone, bodyColor);
  const front = drawFront(phone, bodyColor);
  const scenes = [
    `<g transform="translate(370 490) scale(0.92)">${back}</g><g transform="translate(630 505) scale(0.92)">${front}</g>`,
    `<g transform="translate(500 490)">${front}</g>`,
    `<g transform="translate(730 1020) rotate(-12) scale(2.1)">${back}</g>`,
  ];
  return scenes.map(
    (scene) => `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">
      ${drawDefinitions(bodyColor)}<rect width="1000" height="1000" fill="url(#backdrop)"/>${scene}
    </svg>`,
  );
}
