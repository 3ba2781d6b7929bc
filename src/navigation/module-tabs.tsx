import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { DashboardScreen } from "@/screens/dashboard/dashboard-screen";
import { DosingScreen } from "@/screens/dosing/dosing-screen";
import { JournalScreen } from "@/screens/journal/journal-screen";
import { RelaysScreen } from "@/screens/relays/relays-screen";
import { ModuleTabBar } from "./module-tab-bar";
import type { ModuleTabParams } from "./routes";

const Tabs = createBottomTabNavigator<ModuleTabParams>();

export function ModuleTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <ModuleTabBar {...props} />}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Dosing" component={DosingScreen} />
      <Tabs.Screen name="Relays" component={RelaysScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
    </Tabs.Navigator>
  );
}
