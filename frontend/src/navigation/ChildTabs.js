import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui';
import { ChildGalleryScreen } from '../screens/child/ChildGalleryScreen';
import { ChildHomeScreen } from '../screens/child/ChildHomeScreen';
import { GamesScreen } from '../screens/child/GamesScreen';
import { StickersScreen } from '../screens/child/StickersScreen';
import { colors, radii, sizes, tones } from '../styles';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 68;
const TABS = [
  { name: 'Home', icon: 'home', tone: 'blue', component: ChildHomeScreen },
  { name: 'Games', icon: 'game-controller', tone: 'green', component: GamesScreen },
  { name: 'Gallery', icon: 'images', tone: 'orange', component: ChildGalleryScreen },
  { name: 'Stickers', icon: 'ribbon', tone: 'purple', component: StickersScreen },
];

export function ChildTabs() {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarShowLabel: false,
        tabBarIconStyle: styles.iconFrame,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon, tone, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <View
                style={[
                  styles.iconFrame,
                  styles.icon,
                  focused && { backgroundColor: tones[tone].background, borderColor: colors[tone] },
                ]}
              >
                <Icon name={icon} size={34} color={colors[tone]} />
              </View>
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  iconFrame: { width: 72, height: sizes.childTarget },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.large,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
