// Everything the app needs from the phone. An entry point hands these in.

import type { ComponentType } from 'react';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import type { LiveConnection } from '@shiftline/shared/client/liveConnection';
import type { NotificationRecord } from '@shiftline/shared/contracts/notices';
import type { MapScene } from '@shiftline/shared/look/mapScene';
import type { ColourScheme } from '@shiftline/shared/look/tokens';
import type { Point } from '@shiftline/shared/rules/geo';

export type Unsubscribe = () => void;

export interface SecureStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface LocationReading extends Point {
  heading: number | null;
  speed: number | null;
  /** Unix milliseconds, by the phone's clock. */
  takenAt: number;
}

export type LocationFault = 'denied' | 'unavailable';

/** iOS reports location that is switched off as `denied`. */
export type WatchFault = LocationFault | 'approximate' | 'switched_off';

/** Approximate is enough for a rider's pin, but not for a bus. */
export type LocationAccuracy = 'approximate' | 'precise';

/** When-in-use only. */
export interface LocationSource {
  /** Prompts if the user hasn't decided yet, or an "only once" has lapsed. */
  requestPermission(needed?: LocationAccuracy): Promise<boolean>;
  readOnce(): Promise<LocationReading | LocationFault>;
  watch(
    onReading: (reading: LocationReading) => void,
    onFault: (fault: WatchFault) => void
  ): Unsubscribe;
}

export interface ScannerViewProps {
  active: boolean;
  torch: boolean;
  /** Called many times a second while a code is in view. */
  onCode: (text: string) => void;
  /** The phone has no usable camera. */
  onUnavailable: () => void;
}

export interface Scanner {
  /** Fills its parent. */
  View: ComponentType<ScannerViewProps>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
}

export interface Haptics {
  buzz(kind: 'success' | 'warning' | 'error'): void;
}

/** Open for as long as it is mounted. It brings its own dialog. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm in `timezone`, as is the picked value. */
  value: string;
  timezone: string;
  minDate?: string;
  maxDate?: string;
  scheme: ColourScheme;
  labels: { title: string; confirm: string; dismiss: string };
  onPick: (value: string) => void;
  onDismiss: () => void;
}

export interface KeepAwake {
  /** The screen stays on until every hold is released. */
  hold(): Unsubscribe;
}

export interface Brightness {
  /** The screen is at its brightest until this is released. */
  raise(): Unsubscribe;
}

export interface TrayNotice {
  /** Showing an id again replaces the earlier notice. */
  id: string;
  title: string;
  body: string;
  data?: Record<string, string>;
}

export interface TimedNotice extends TrayNotice {
  /** Unix milliseconds, by the phone's clock. */
  at: number;
}

/** The system's notification tray. */
export interface Tray {
  requestPermission(): Promise<boolean>;
  /** False when the system wouldn't show it. */
  show(notice: TrayNotice): Promise<boolean>;
  /** Until it is released, notices sound and are listed, but cover nothing. */
  holdBanners(): Unsubscribe;
  /** Replaces those that wait to be shown. One whose time has passed is dropped. */
  schedule(notices: TimedNotice[]): Promise<void>;
  /** Removes one notice, or all of the app's. */
  dismiss(id?: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(handler: (data: Record<string, string>) => void): Unsubscribe;
}

export interface PushChannel {
  /** Starts delivery to this installation, which the token names. */
  register(token: string): Unsubscribe;
  onMessage(handler: (record: NotificationRecord) => void): Unsubscribe;
  onOpen(handler: (record: NotificationRecord) => void): Unsubscribe;
}

export interface PushChannelParts {
  api: ApiClient;
  live: LiveConnection;
  tray: Tray;
  describe(record: NotificationRecord): { title: string; body: string };
}

export interface Device {
  serverUrl: string;
  /** As set in the system, the preferred one first: de-AT, en-GB. */
  languages: readonly string[];
  /** Fills its parent. Null when the build has no Maps key. */
  MapView: ComponentType<MapScene> | null;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  scanner: Scanner;
  secureStore: SecureStore;
  location: LocationSource;
  haptics: Haptics;
  keepAwake: KeepAwake;
  brightness: Brightness;
  tray: Tray;
  createPushChannel(parts: PushChannelParts): PushChannel;
}
