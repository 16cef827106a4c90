// A rider's screens. A manager has the same, and the Approvals tab.

import { useAccount } from '../context/SessionContext';
import { usePendingCount } from '../hooks/queries/requests';
import { AwayScreen } from '../screens/account/AwayScreen';
import { PasswordScreen } from '../screens/account/PasswordScreen';
import { RiderProfileScreen } from '../screens/account/ProfileScreen';
import { SetHomeScreen } from '../screens/account/SetHomeScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { ApprovalsScreen } from '../screens/manager/ApprovalsScreen';
import { KeepTeamScreen } from '../screens/manager/KeepTeamScreen';
import { ExtraTripScreen } from '../screens/rider/extraTrip/ExtraTripScreen';
import { HistoryScreen } from '../screens/rider/history/HistoryScreen';
import { ReportProblemScreen } from '../screens/rider/history/ReportProblemScreen';
import { RideScreen } from '../screens/rider/history/RideScreen';
import { RiderHomeScreen } from '../screens/rider/home/RiderHomeScreen';
import { MyWeekScreen } from '../screens/rider/myWeek/MyWeekScreen';
import { PickupReminders } from '../screens/rider/PickupReminders';
import { ScanScreen } from '../screens/rider/scan/ScanScreen';
import { ArrivalAlert } from '../screens/rider/tracking/ArrivalAlert';
import { LiveTrackingScreen } from '../screens/rider/tracking/LiveTrackingScreen';
import { TripDetailScreen } from '../screens/rider/tripDetail/TripDetailScreen';
import { TripsScreen } from '../screens/rider/trips/TripsScreen';
import { Tab, TabsNavigator } from './TabsNavigator';
import { Stack, useStackOptions } from './stack';

function RiderTabs({ pendingCount }: { pendingCount?: number }) {
  return (
    <TabsNavigator badges={{ Approvals: pendingCount }}>
      <Tab.Screen name="Home" component={RiderHomeScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      {pendingCount !== undefined && (
        <Tab.Screen name="Approvals" component={ApprovalsScreen} />
      )}
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Profile" component={RiderProfileScreen} />
    </TabsNavigator>
  );
}

function ManagerTabs() {
  return <RiderTabs pendingCount={usePendingCount()} />;
}

export function RiderNavigator() {
  const isManager = useAccount().role === 'manager';
  return (
    <>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs">
          {() => (isManager ? <ManagerTabs /> : <RiderTabs />)}
        </Stack.Screen>
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="MyWeek" component={MyWeekScreen} />
        <Stack.Screen name="LiveTracking" component={LiveTrackingScreen} />
        <Stack.Screen name="Ride" component={RideScreen} />
        <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="ExtraTrip" component={ExtraTripScreen} />
        <Stack.Screen name="KeepTeam" component={KeepTeamScreen} />
        <Stack.Screen name="SetHome" component={SetHomeScreen} />
        <Stack.Screen name="Away" component={AwayScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
      </Stack.Navigator>
      <ArrivalAlert />
      <PickupReminders />
    </>
  );
}
