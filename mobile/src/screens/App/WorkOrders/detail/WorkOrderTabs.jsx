import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { canWorkOn } from '@wrenchbook/domain/workOrders/workOrderAccess.js';
import { useTranslation } from 'react-i18next';
import { useCustomFieldDefinitions } from '#hooks/forms/useCustomFieldDefinitions.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { FieldsTab } from '../fields/FieldsTab.jsx';
import { FilesTab } from '../files/FilesTab.jsx';
import { LaborTab } from '../labor/LaborTab.jsx';
import { NotesTab } from '../notes/NotesTab.jsx';
import { OverviewTab } from '../overview/OverviewTab.jsx';
import { PartsTab } from '../parts/PartsTab.jsx';
import { QuestionsTab } from '../questions/QuestionsTab.jsx';
import { TasksTab } from '../tasks/TasksTab.jsx';
import { useTabProgress } from './useTabProgress.js';
import { WorkOrderFrame } from './WorkOrderFrame.jsx';
import { WorkOrderTabBar } from './WorkOrderTabBar.jsx';

const Tab = createMaterialTopTabNavigator();

/** Each tab's component gets `workOrder`, and `canEdit`: whether the user may add to it now. */
const TABS = [
  { name: 'Overview', icon: 'information-outline', Component: OverviewTab },
  { name: 'Labor', icon: 'timer-outline', Component: LaborTab },
  { name: 'Parts', icon: 'cog-outline', Component: PartsTab },
  { name: 'Tasks', icon: 'checkbox-marked-outline', Component: TasksTab },
  { name: 'Questions', icon: 'message-question-outline', Component: QuestionsTab },
  { name: 'Files', icon: 'paperclip', Component: FilesTab },
  { name: 'Notes', icon: 'note-text-outline', Component: NotesTab },
  { name: 'Fields', icon: 'form-textbox', Component: FieldsTab },
];

export function WorkOrderTabs({ workOrder }) {
  const { t } = useTranslation('workOrders');
  const canEdit = canWorkOn(useCurrentUser(), workOrder);
  const progressByTab = useTabProgress(workOrder);
  const hasCustomFields = useCustomFieldDefinitions('workOrder').length > 0;

  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ lazy: true }}
      tabBar={(props) => <WorkOrderTabBar {...props} />}
      layout={({ state, navigation, children }) => (
        <WorkOrderFrame workOrder={workOrder} activeTab={state.routeNames[state.index]} openTab={navigation.navigate}>
          {children}
        </WorkOrderFrame>
      )}
    >
      {TABS.filter(({ name }) => name !== 'Fields' || hasCustomFields).map(({ name, icon, Component }) => (
        <Tab.Screen key={name} name={name} options={{ title: t(`tabs.${name}`), icon, progress: progressByTab[name] }}>
          {() => <Component workOrder={workOrder} canEdit={canEdit} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
