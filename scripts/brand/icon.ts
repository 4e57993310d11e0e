import sharp, { type Sharp } from 'sharp';

const LOGO_PATH = 'assets/brand/logo.svg';
const NAVY = '#1A2151';

// Each logo scale is the logo's width as a fraction of the image's width.
const IOS_LOGO_SCALE = 0.72;
const LEGACY_LOGO_SCALE = 0.64;
/** Inside the 66 dp safe zone of the 108 dp layer. */
const ADAPTIVE_LOGO_SCALE = 50 / 108;
const NOTIFICATION_LOGO_SCALE = 22 / 24;

/** Centres the logo on `backgroundMarkup`, which is SVG content in a 48 × 48 viewBox. */
async function composeIcon(
  sizePx: number,
  logoScale: number,
  backgroundMarkup = '',
): Promise<Sharp> {
  const marginPx = Math.round((sizePx * (1 - logoScale)) / 2);
  const logo = await sharp(LOGO_PATH)
    .resize(sizePx - 2 * marginPx)
    .toBuffer();
  const background = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 48 48">${backgroundMarkup}</svg>`,
  );
  // sharp composites last, so later operations need a new pipeline.
  return sharp(
    await sharp(background)
      .composite([{ input: logo }])
      .toBuffer(),
  );
}

export async function renderIosIcon(sizePx: number): Promise<Sharp> {
  const icon = await composeIcon(
    sizePx,
    IOS_LOGO_SCALE,
    `<rect width="48" height="48" fill="${NAVY}" />`,
  );
  // App Store Connect rejects an icon that has an alpha channel.
  return icon.removeAlpha();
}

export function renderLegacySquareIcon(sizePx: number): Promise<Sharp> {
  return composeIcon(
    sizePx,
    LEGACY_LOGO_SCALE,
    `<rect x="3" y="3" width="42" height="42" rx="8" fill="${NAVY}" />`,
  );
}

export function renderLegacyRoundIcon(sizePx: number): Promise<Sharp> {
  return composeIcon(
    sizePx,
    LEGACY_LOGO_SCALE,
    `<circle cx="24" cy="24" r="22" fill="${NAVY}" />`,
  );
}

export function renderAdaptiveForeground(sizePx: number): Promise<Sharp> {
  return composeIcon(sizePx, ADAPTIVE_LOGO_SCALE);
}

export async function renderAdaptiveMonochrome(sizePx: number): Promise<Sharp> {
  return convertToWhite(await renderAdaptiveForeground(sizePx));
}

export async function renderNotificationIcon(sizePx: number): Promise<Sharp> {
  return convertToWhite(await composeIcon(sizePx, NOTIFICATION_LOGO_SCALE));
}

/** Sets each colour channel to 255 and preserves alpha. */
function convertToWhite(image: Sharp): Sharp {
  return image.linear(0, 255);
}
