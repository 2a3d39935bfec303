import { createHash } from 'node:crypto';
import { encodePhoto } from '../../server/src/media/photos.ts';

// The drawing is 1200 by 900 pixels, with the ground starting at GROUND_Y.
const GROUND_Y = 620;

const WALL_COLORS = ['#E9D8B4', '#E4B79A', '#D9E0D2', '#F0E6D8', '#D8C08C'];
const GATE_COLORS = ['#27483F', '#5A2A24', '#263445', '#33302E', '#6B4A2B'];
const FLOWER_COLORS = ['#D6336C', '#F08C2E', '#F6E7A8'];

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawWall(color: string): string {
  const drawPillar = (x: number): string => `
    <rect x="${x}" y="70" width="110" height="${GROUND_Y - 62}" fill="${color}"/>
    <rect x="${x + 92}" y="70" width="18" height="${GROUND_Y - 62}" opacity=".14"/>
    <rect x="${x}" y="540" width="110" height="88" fill="#6E4B36" opacity=".55"/>
    <rect x="${x - 12}" y="48" width="134" height="28" rx="3" fill="#F7F2E8"/>
    <rect x="${x}" y="76" width="110" height="10" opacity=".18"/>`;
  return `
    <rect y="170" width="1200" height="${GROUND_Y - 170}" fill="${color}"/>
    <rect y="170" width="1200" height="${GROUND_Y - 170}" opacity=".08"/>
    <rect y="154" width="1200" height="20" fill="#EFE8DA"/>
    <rect y="540" width="1200" height="80" fill="#6E4B36" opacity=".6"/>
    ${drawPillar(170)}${drawPillar(920)}
    <rect x="196" y="250" width="46" height="64" rx="6" fill="#4A4A48"/>
    <circle cx="219" cy="294" r="9" fill="#D9D6CE"/>`;
}

function drawGate(color: string): string {
  const drawBar = (index: number): string => {
    const x = 300 + index * 40;
    return `<path d="M${x} 250V104l-8 4 8-26 8 26-8-4" stroke="${color}" stroke-width="7"/>`;
  };
  const drawRib = (index: number): string => `
    <rect x="${296 + index * 40}" y="262" width="4" height="336" opacity=".3"/>
    <rect x="${300 + index * 40}" y="262" width="3" height="336" fill="#FFF" opacity=".1"/>`;
  return `
    <rect x="280" y="150" width="640" height="100" fill="#6F9455"/>
    ${repeatShape(16, drawBar)}
    <rect x="280" y="140" width="640" height="14" fill="${color}"/>
    <rect x="280" y="240" width="640" height="372" fill="${color}"/>
    ${repeatShape(16, drawRib)}
    <path d="M280 420h640M280 250h640M280 602h640" stroke="${color}" stroke-width="22"/>
    <rect x="596" y="140" width="8" height="472" opacity=".55"/>
    <path d="M578 385v70M622 385v70" stroke="#C9A44C" stroke-width="9" stroke-linecap="round"/>`;
}

function drawGround(): string {
  const drawJoint = (index: number): string =>
    `M${index * 100 - 100} ${GROUND_Y}L${index * 190 - 730} 900`;
  return `
    <rect y="${GROUND_Y}" width="1200" height="280" fill="#B9A995"/>
    <path d="${repeatShape(15, drawJoint)}M0 655h1200M0 702h1200M0 765h1200M0 848h1200"
      stroke="#8E7E6B" stroke-width="3" opacity=".7"/>
    <rect y="${GROUND_Y - 8}" width="1200" height="22" opacity=".18"/>`;
}

/** A flowering shrub that hangs over the wall. */
function drawShrub(centerX: number, flowerColor: string): string {
  const drawLeaf = (index: number): string => {
    // The golden angle spreads the leaves evenly over an ellipse.
    const distance = Math.sqrt(index) * 9;
    const x = centerX + Math.cos(index * 2.4) * distance * 1.15;
    const y = 130 + Math.sin(index * 2.4) * distance;
    const color = [flowerColor, '#2F5D34', '#477A3C', '#5F9147', '#386B38'][index % 5];
    return `<ellipse rx="${index % 5 ? 22 : 12}" ry="11" fill="${color}"
      transform="translate(${x} ${y}) rotate(${index * 67})"/>`;
  };
  return repeatShape(260, drawLeaf);
}

function drawParcel(x: number): string {
  const drawBarcodeLine = (index: number): string =>
    `<rect x="${160 + index * 8}" y="128" width="${2 + ((index * 7) % 4)}" height="32"/>`;
  return `
    <g transform="translate(${x} 610)">
      <path d="M-6 206h300l130-74-90-16z" opacity=".24"/>
      <path d="M0 0h280v200H0z" fill="#C8965A"/>
      <path d="M0 0l72-62h264L280 0z" fill="#E0B57A"/>
      <path d="M280 0l56-62v186l-56 76z" fill="#9F7140"/>
      <path d="M96 0l66-62h44L142 0v52l-46 4z" fill="#F1DDB2" opacity=".85"/>
      <rect x="148" y="76" width="116" height="96" rx="4" fill="#FBFAF5"/>
      <path d="M160 94h76M160 106h90M160 118h56" stroke="#6A6A66" stroke-width="4"/>
      ${repeatShape(12, drawBarcodeLine)}
      <path d="M36 172v-40m-11 14 11-14 11 14M70 172v-40m-11 14 11-14 11 14M22 182h62"
        fill="none" stroke="#5C3F1F" stroke-width="5"/>
    </g>`;
}

/** Returns a JPEG of a parcel at a gate. The same `seed` gives the same picture. */
export function drawProofPhoto(seed: string): Promise<Buffer> {
  const hash = createHash('sha256').update(seed).digest();
  const chooseColor = (colors: string[], byteIndex: number): string =>
    colors[hash.readUInt8(byteIndex) % colors.length] ?? '';
  const tiltDegrees = (hash.readUInt8(3) % 7) - 3;

  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <radialGradient id="vignette" r=".75">
        <stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".35"/>
      </radialGradient>
      <g transform="translate(600 450) rotate(${tiltDegrees}) scale(1.08) translate(-600 -450)">
        <rect width="1200" height="900" fill="#BFDCEE"/>
        ${drawGround()}
        ${drawWall(chooseColor(WALL_COLORS, 0))}
        ${drawGate(chooseColor(GATE_COLORS, 1))}
        ${drawShrub(hash.readUInt8(4) % 2 ? 50 : 1150, chooseColor(FLOWER_COLORS, 2))}
        ${drawParcel(310 + hash.readUInt8(5))}
      </g>
      <rect width="1200" height="900" fill="url(#vignette)"/>
    </svg>`;
  return encodePhoto(Buffer.from(svg.trim()));
}
