import { AssignScreen } from '../../screens/classroom/AssignScreen';
import { ClassDeviceScreen } from '../../screens/classroom/ClassDeviceScreen';
import { ClassesScreen } from '../../screens/classroom/ClassesScreen';
import { ClassScreen } from '../../screens/classroom/ClassScreen';
import { JoinClassScreen } from '../../screens/classroom/JoinClassScreen';
import { AddPupilsScreen, NewClassScreen } from '../../screens/classroom/RosterScreens';

export const classroomRoutes = [
  { name: 'Main', component: ClassDeviceScreen, roles: ['classDevice'] },
  { name: 'Classes', component: ClassesScreen, roles: ['learner'], path: 'classes' },
  { name: 'NewClass', component: NewClassScreen, roles: ['learner'], path: 'classes/new' },
  { name: 'Class', component: ClassScreen, roles: ['learner'], path: 'classes/:classId' },
  {
    name: 'AddPupils',
    component: AddPupilsScreen,
    roles: ['learner'],
    path: 'classes/:classId/add-pupils',
  },
  { name: 'Assign', component: AssignScreen, roles: ['learner'], path: 'classes/:classId/assign' },
  {
    name: 'JoinClass',
    component: JoinClassScreen,
    roles: ['visitor', 'classDevice', 'learner', 'child'],
    path: 'class/:code?',
  },
];
