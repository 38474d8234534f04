import { Pressable, StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components/ui';
import { colors, pressedStyle, sizes, spacing } from '../../styles';

/** The class's tabs on a phone, where chips would hide the last two. `tabs` is `[{ value, label, icon }]`. */
export function ClassTabBar({ tabs, value, onChange }) {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        const color = isSelected ? colors.primary : colors.textMuted;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={({ pressed }) => [
              styles.tab,
              isSelected && styles.selectedTab,
              pressed && pressedStyle,
            ]}
          >
            <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={20} color={color} />
            <AppText variant="caption" color={color} numberOfLines={1}>
              {tab.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.target,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
});
