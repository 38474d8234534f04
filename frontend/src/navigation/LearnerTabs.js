import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui';
import { useLayout } from '../hooks/useLayout';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { CatalogueScreen } from '../screens/courses/CatalogueScreen';
import { GalleryScreen } from '../screens/gallery/GalleryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TrainScreen } from '../screens/train/TrainScreen';
import { colors, sizes, textStyles } from '../styles';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Courses', icon: 'library', component: CatalogueScreen },
  { name: 'Train', icon: 'barbell', component: TrainScreen },
  { name: 'Gallery', icon: 'images', component: GalleryScreen },
  { name: 'Profile', icon: 'person', component: ProfileScreen },
];

export function LearnerTabs() {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: isTablet ? 'beside-icon' : 'below-icon',
        tabBarLabelStyle: isTablet ? textStyles.label : textStyles.caption,
        tabBarStyle: { height: sizes.header + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
