// Every screen's name and parameters.

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { RiderProblemKind } from '@shiftline/shared/contracts/problems';

export type TabParams = {
  Home: undefined;
  /** The list jumps to `date`. */
  Trips: { direction: Direction; date?: string } | undefined;
  Approvals: undefined;
  History: undefined;
  Today: undefined;
  Profile: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Code: { email: string; backup?: boolean };
  Slip: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Inbox: undefined;
  Password: undefined;

  TripDetail: { tripId: string };
  MyWeek: undefined;
  /** With `bookingId`, the screen follows a seat that moves to another trip. */
  LiveTracking: { tripId: string; bookingId?: string | null };
  Ride: { tripId: string; bookingId: string | null; pickupAt: string };
  ReportProblem: { tripId: string; kind: RiderProblemKind; rideName: string };
  Scan: undefined;
  ExtraTrip: { requestId?: string } | undefined;
  KeepTeam: undefined;
  SetHome: undefined;
  Away: undefined;

  DriverTrip: { tripId: string };
  DriverMap: { tripId: string };
  ShowQr: { tripId: string };
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;
