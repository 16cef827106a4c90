// A driver's screens, all inside the provider that runs their trip.

import { DriverRunProvider } from '../context/DriverRunContext';
import { DriverProfileScreen } from '../screens/account/DriverProfileScreen';
import { InboxScreen } from '../screens/account/InboxScreen';
import { PasswordScreen } from '../screens/account/PasswordScreen';
import { DriverTodayScreen } from '../screens/driver/DriverTodayScreen';
import { DriverTripScreen } from '../screens/driver/DriverTripScreen';
import { EndTripQuestion } from '../screens/driver/EndTripQuestion';
import { ShowQrScreen } from '../screens/driver/ShowQrScreen';
import { Stack, useStackOptions } from './stack';
import { Tab, TabsNavigator } from './TabsNavigator';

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
        <Stack.Screen name="ShowQr" component={ShowQrScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
      </Stack.Navigator>
      <EndTripQuestion />
    </DriverRunProvider>
  );
}
