// What the app has asked of the phone since the page loaded.

export type Guarded = 'location' | 'camera' | 'tray';

export const usage = {
  prompts: [] as Guarded[],
  locationReads: 0,
  watchesStarted: 0,
  watchesRunning: 0,
  awakeHolds: 0,
  buzzes: [] as string[],
};
