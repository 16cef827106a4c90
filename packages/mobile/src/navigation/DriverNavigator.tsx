// A driver's screens, all inside the provider that runs their trip.

import { DriverRunProvider } from '../context/DriverRunContext';
import { PasswordScreen } from '../screens/account/PasswordScreen';
import { DriverProfileScreen } from '../screens/account/ProfileScreen';
import { DriverMapScreen } from '../screens/driver/DriverMapScreen';
import { EndTripPrompt } from '../screens/driver/EndTripPrompt';
import { ProblemPrompt } from '../screens/driver/ProblemSheet';
import { ShowQrScreen } from '../screens/driver/qr/ShowQrScreen';
import { DriverTodayScreen } from '../screens/driver/today/DriverTodayScreen';
import { DriverTripScreen } from '../screens/driver/trip/DriverTripScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { Tab, TabsNavigator } from './TabsNavigator';
import { Stack, useStackOptions } from './stack';

function DriverTabs() {
  return (
    <TabsNavigator>
      <Tab.Screen name="Today" component={DriverTodayScreen} />
      <Tab.Screen name="Profile" component={DriverProfileScreen} />
    </TabsNavigator>
  );
}

export function DriverNavigator() {
  return (
    <DriverRunProvider>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={DriverTabs} />
        <Stack.Screen name="DriverTrip" component={DriverTripScreen} />
        <Stack.Screen name="DriverMap" component={DriverMapScreen} />
        <Stack.Screen name="ShowQr" component={ShowQrScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
      </Stack.Navigator>
      <EndTripPrompt />
      <ProblemPrompt />
    </DriverRunProvider>
  );
}
