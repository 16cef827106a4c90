// Finds and reads the files that a release is made from.

import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export const inRoot = (...path: string[]) =>
  resolve(import.meta.dirname, '../..', ...path);

export const inMobile = (...path: string[]) =>
  inRoot('packages/mobile', ...path);

export const readMobile = (...path: string[]) =>
  readFileSync(inMobile(...path), 'utf8');

export const captured = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]!);

/** The faces that the theme asks for, as the files that hold them. */
export const themeFonts = () =>
  captured(readMobile('src/theme/theme.ts'), /'(Inter-\w+)'/g)
    .map(face => `${face}.ttf`)
    .sort();

export const fontsIn = (folder: string) =>
  readdirSync(folder)
    .filter(file => file.endsWith('.ttf'))
    .sort();

/** What the app expects its native side to hand it. */
export const buildSettingNames = () =>
  captured(readMobile('src/config/buildSettings.ts'), /^ +(\w+):/gm);
