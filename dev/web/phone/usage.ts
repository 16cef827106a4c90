// What the app has asked of the phone since the page loaded.

export type PermissionName = 'location' | 'camera' | 'tray';

export const usage = {
  prompts: [] as PermissionName[],
  locationReads: 0,
  watchesStarted: 0,
  watchesRunning: 0,
  awakeHolds: 0,
  buzzes: [] as string[],
};
