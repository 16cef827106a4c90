// A rider's screens. A manager has the same, and the Approvals tab.

import { useAccount } from '../context/SessionContext';
import { usePendingCount } from '../hooks/useApprovals';
import { InboxScreen } from '../screens/account/InboxScreen';
import { PasswordScreen } from '../screens/account/PasswordScreen';
import { RiderProfileScreen } from '../screens/account/RiderProfileScreen';
import { SetHomeScreen } from '../screens/account/SetHomeScreen';
import { ApprovalsScreen } from '../screens/manager/ApprovalsScreen';
import { ArrivalAlert } from '../screens/rider/ArrivalAlert';
import { ExtraTripScreen } from '../screens/rider/ExtraTripScreen';
import { HistoryScreen } from '../screens/rider/HistoryScreen';
import { LiveTrackingScreen } from '../screens/rider/LiveTrackingScreen';
import { RiderHomeScreen } from '../screens/rider/RiderHomeScreen';
import { ScanScreen } from '../screens/rider/ScanScreen';
import { TripDetailScreen } from '../screens/rider/TripDetailScreen';
import { TripsScreen } from '../screens/rider/TripsScreen';
import { UsualWeekScreen } from '../screens/rider/UsualWeekScreen';
import { Stack, useStackOptions } from './stack';
import { Tab, TabsNavigator } from './TabsNavigator';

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
        <Stack.Screen name="UsualWeek" component={UsualWeekScreen} />
        <Stack.Screen name="LiveTracking" component={LiveTrackingScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="ExtraTrip" component={ExtraTripScreen} />
        <Stack.Screen name="SetHome" component={SetHomeScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
      </Stack.Navigator>
      <ArrivalAlert />
    </>
  );
}
