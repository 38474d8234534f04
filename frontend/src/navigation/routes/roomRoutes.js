import { MultiplayerScreen } from '../../screens/rooms/MultiplayerScreen';
import { PublicRoomsScreen } from '../../screens/rooms/PublicRoomsScreen';
import { RaceLessonsScreen } from '../../screens/rooms/RaceLessonsScreen';
import { RoomScreen } from '../../screens/rooms/RoomScreen';
import { CANVAS_OPTIONS } from './canvasOptions';

export const roomRoutes = [
  { name: 'Multiplayer', component: MultiplayerScreen, roles: ['learner'], path: 'multiplayer' },
  { name: 'RaceLessons', component: RaceLessonsScreen, roles: ['learner'], path: 'race' },
  { name: 'PublicRooms', component: PublicRoomsScreen, roles: ['learner'], path: 'public-rooms' },
  {
    name: 'Room',
    component: RoomScreen,
    roles: ['learner', 'child'],
    path: 'join/:code',
    opensAfterSignIn: true,
    options: CANVAS_OPTIONS,
  },
];
