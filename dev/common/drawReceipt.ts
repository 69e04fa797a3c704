import { type ExpenseType, toCalendarMoment } from '@amberlane/contracts';
import { DEV_SALON } from './devSalon';

export interface ReceiptContent {
  type: ExpenseType;
  amount: string;
  billDate: string;
}

type Row = [label: string, value: string];

const FUEL_PRICE_PER_LITRE = 2.61;
const ROW_HEIGHT = 54;

const MERCHANTS: Record<ExpenseType, { name: string; address: string }> = {
  fuel: { name: 'OASIS FUEL STATION', address: 'Hessa Street, Dubai' },
  parking: { name: 'MARINA PARKING', address: 'Al Marsa Street, Dubai' },
  toll: { name: 'CITY ROAD TOLL', address: 'Sheikh Zayed Road, Dubai' },
};

function getItemRows({ type, amount }: ReceiptContent): Row[] {
  const litres = (Number(amount) / FUEL_PRICE_PER_LITRE).toFixed(1);
  const rowsByType: Record<ExpenseType, Row[]> = {
    fuel: [
      ['PUMP', '6'],
      ['PETROL 95', `${litres} L`],
    ],
    parking: [
      ['LEVEL', 'B1'],
      ['TARIFF', 'VISITOR'],
    ],
    toll: [
      ['TOLL GATE', 'AL BARSHA'],
      ['CLASS', 'LIGHT'],
    ],
  };
  return rowsByType[type];
}

function drawRows(rows: Row[], firstY: number): string {
  return rows
    .map(([label, value], index) => {
      const y = firstY + index * ROW_HEIGHT;
      return `<text x="215" y="${y}">${label}</text><text x="685" y="${y}" text-anchor="end">${value}</text>`;
    })
    .join('');
}

/** Returns an SVG image of a printed receipt that lies on a car seat. */
export function drawReceipt(content: ReceiptContent): string {
  const merchant = MERCHANTS[content.type];
  const date = toCalendarMoment(content.billDate).format('DD/MM/YYYY');
  const paperPath = `M175 205h550v780${'l-12.5 14l-12.5-14'.repeat(22)}z`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 900 1200">
    <radialGradient id="seat" r="0.8"><stop stop-color="#4A5870"/><stop offset="1" stop-color="#1E293B"/></radialGradient>
    <rect width="900" height="1200" fill="url(#seat)"/>
    <g transform="rotate(-1.5 450 600)" fill="#1F2430" font-size="30"
       font-family="Menlo, Consolas, 'DejaVu Sans Mono', 'Liberation Mono', monospace">
      <path d="${paperPath}" transform="translate(8 14)" fill="#000" opacity="0.25"/>
      <path d="${paperPath}" fill="#FDFCF8"/>
      <path d="M215 425h470M215 635h470M215 815h470" stroke="#1F2430" stroke-width="2" stroke-dasharray="10 8"/>
      <g text-anchor="middle" font-size="26">
        <text x="450" y="295" font-size="40" font-weight="bold">${merchant.name}</text>
        <text x="450" y="342">${merchant.address}</text>
        <text x="450" y="388">TAX INVOICE</text>
        <text x="450" y="880">THANK YOU</text>
        <text x="450" y="924">DRIVE SAFELY</text>
      </g>
      ${drawRows([['DATE', date], ...getItemRows(content)], 486)}
      <g font-size="38" font-weight="bold">${drawRows([[`TOTAL ${DEV_SALON.currency}`, content.amount]], 705)}</g>
      ${drawRows([['CARD', content.amount]], 768)}
    </g>
  </svg>`;
}
