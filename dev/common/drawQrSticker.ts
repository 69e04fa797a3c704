import QRCode from 'qrcode';

const QUIET_ZONE_SIZE = 2;

/** Returns an SVG image of a white sticker that encodes `qrCode`. */
export function drawQrSticker(qrCode: string): string {
  const { data, size } = QRCode.create(qrCode, { errorCorrectionLevel: 'H' }).modules;
  const modulesPath = [...data]
    .map((isDark, index) => (isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : ''))
    .join('');
  const stickerSize = size + 2 * QUIET_ZONE_SIZE;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${stickerSize} ${stickerSize}">
    <rect width="${stickerSize}" height="${stickerSize}" rx="2" fill="#FFF"/>
    <path d="${modulesPath}" transform="translate(${QUIET_ZONE_SIZE} ${QUIET_ZONE_SIZE})"/>
  </svg>`;
}
