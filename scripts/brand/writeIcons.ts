// Usage: npm run brand:icons
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';
import iosIconSet from '../../ios/Pacemark/Images.xcassets/AppIcon.appiconset/Contents.json';
import {
  renderAdaptiveForeground,
  renderAdaptiveMonochrome,
  renderIosIcon,
  renderLegacyRoundIcon,
  renderLegacySquareIcon,
  renderNotificationIcon,
} from './icon';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ICON_DIRECTORY = 'ios/Pacemark/Images.xcassets/AppIcon.appiconset';

const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ANDROID_ICONS = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    renderIcon: renderLegacySquareIcon,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_round',
    sizeDp: 48,
    renderIcon: renderLegacyRoundIcon,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    renderIcon: renderAdaptiveForeground,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    renderIcon: renderAdaptiveMonochrome,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    renderIcon: renderNotificationIcon,
  },
];

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(outputPath);
}

async function writeAndroidIcons(): Promise<void> {
  for (const { type, name, sizeDp, renderIcon } of ANDROID_ICONS) {
    for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
      await writePng(
        await renderIcon(sizeDp * pixelsPerDp),
        `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
      );
    }
  }
}

async function writeIosIcons(): Promise<void> {
  // `size` has the form "83.5x83.5" and `scale` the form "2x".
  for (const { filename, size, scale } of iosIconSet.images) {
    await writePng(
      await renderIosIcon(parseFloat(size) * parseFloat(scale)),
      `${IOS_ICON_DIRECTORY}/${filename}`,
    );
  }
}

writeAndroidIcons().then(writeIosIcons);
