import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { EMPLOYEE_ROLES, ROLES, WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { NotificationAlerts } from '#components/organisms/NotificationAlerts.jsx';
import { useLayout } from '#hooks/useLayout.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { MoreScreen } from '#screens/App/Account/MoreScreen.jsx';
import { CustomersScreen } from '#screens/App/Customers/CustomersScreen.jsx';
import { InventoryScreen } from '#screens/App/Inventory/InventoryScreen.jsx';
import { PortalEquipmentScreen } from '#screens/App/Portal/PortalEquipmentScreen.jsx';
import { PortalHoursScreen } from '#screens/App/Portal/PortalHoursScreen.jsx';
import { RequestsScreen } from '#screens/App/Portal/RequestsScreen.jsx';
import { ScheduleScreen } from '#screens/App/Schedule/ScheduleScreen.jsx';
import { WorkOrdersScreen } from '#screens/App/WorkOrders/list/WorkOrdersScreen.jsx';
import { MainTabBar } from './MainTabBar.jsx';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'WorkOrders', icon: 'clipboard-text-outline', component: WorkOrdersScreen, roles: WORKER_ROLES },
  { name: 'Schedule', icon: 'calendar-blank-outline', component: ScheduleScreen, roles: WORKER_ROLES },
  { name: 'Customers', icon: 'domain', component: CustomersScreen, roles: EMPLOYEE_ROLES },
  { name: 'Inventory', icon: 'package-variant-closed', component: InventoryScreen, roles: EMPLOYEE_ROLES },
  { name: 'Requests', icon: 'clipboard-text-outline', component: RequestsScreen, roles: ['portal'] },
  { name: 'PortalEquipment', icon: 'fridge-industrial-outline', component: PortalEquipmentScreen, roles: ['portal'] },
  { name: 'PortalHours', icon: 'timer-sand', component: PortalHoursScreen, roles: ['portal'] },
  { name: 'More', icon: 'dots-horizontal', component: MoreScreen, roles: ROLES },
];

export function MainTabs() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { hasNavigationRail } = useLayout();

  return (
    <>
      <NotificationAlerts />
      <Tab.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: hasNavigationRail ? 'left' : 'bottom' }}
        tabBar={(props) => <MainTabBar {...props} isRail={hasNavigationRail} />}
      >
        {TABS.filter((tab) => tab.roles.includes(role)).map(({ name, icon, component }) => (
          <Tab.Screen key={name} name={name} component={component} options={{ title: t(`tabs.${name}`), icon }} />
        ))}
      </Tab.Navigator>
    </>
  );
}
