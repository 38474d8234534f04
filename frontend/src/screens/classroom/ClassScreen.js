import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClassCodeDialog, GroupsDialog } from '../../components/classroom';
import { ChipRow, IconButton, QueryView, Screen, StatusView } from '../../components/ui';
import { useClass } from '../../hooks/useClasses';
import { useLayout } from '../../hooks/useLayout';
import { useLiveBoard } from '../../hooks/useLiveBoard';
import { colors, sizes, spacing } from '../../styles';
import { ClassActions } from './ClassActions';
import { ClassTabBar } from './ClassTabBar';
import { ArtWallTab } from './tabs/ArtWallTab';
import { AssignmentsTab } from './tabs/AssignmentsTab';
import { BoardTab } from './tabs/BoardTab';
import { ProgressTab } from './tabs/ProgressTab';
import { PupilsTab } from './tabs/PupilsTab';

const TABS = [
  { value: 'board', label: 'Live board', icon: 'grid', Content: BoardTab },
  { value: 'progress', label: 'Progress', icon: 'stats-chart', Content: ProgressTab },
  { value: 'assignments', label: 'Assignments', icon: 'clipboard', Content: AssignmentsTab },
  { value: 'art', label: 'Art wall', icon: 'images', Content: ArtWallTab },
  { value: 'pupils', label: 'Pupils', icon: 'people', Content: PupilsTab },
];

/** From this width the actions fit beside the tabs. */
const INLINE_ACTIONS_MIN_WIDTH = 920;

function ClassTabs({ schoolClass, tab, onTabChange, onShowCode }) {
  const board = useLiveBoard(schoolClass);
  const [isGroupsVisible, setIsGroupsVisible] = useState(false);
  const { width, isTablet } = useLayout();
  const hasInlineActions = width >= INLINE_ACTIONS_MIN_WIDTH;
  const { value, Content } = TABS.find((candidate) => candidate.value === tab) ?? TABS[0];
  const hasFooter = !hasInlineActions && (value === 'board' || schoolClass.pensDownMs > 0);
  const actions = (
    <ClassActions schoolClass={schoolClass} onShowGroups={() => setIsGroupsVisible(true)} />
  );

  return (
    <>
      {isTablet ? (
        <View style={[styles.toolbar, hasInlineActions && styles.wideToolbar]}>
          <ChipRow
            options={TABS}
            value={value}
            onChange={onTabChange}
            style={styles.tabs}
            contentStyle={styles.tabsContent}
          />
          {hasInlineActions && actions}
        </View>
      ) : (
        <ClassTabBar tabs={TABS} value={value} onChange={onTabChange} />
      )}
      <View style={styles.content}>
        <Content schoolClass={schoolClass} board={board} onShowCode={onShowCode} />
      </View>
      {hasFooter && <View style={styles.footer}>{actions}</View>}
      {isGroupsVisible && (
        <GroupsDialog
          schoolClass={schoolClass}
          onlineCount={board.summary.onlineCount}
          onClose={() => setIsGroupsVisible(false)}
        />
      )}
    </>
  );
}

export function ClassScreen({ navigation, route }) {
  const { classId, tab } = route.params;
  const query = useClass(classId);
  const [isCodeVisible, setIsCodeVisible] = useState(false);
  const showCode = () => setIsCodeVisible(true);

  // The cached class is set to null when it is deleted on this device.
  if (query.data === null || query.error?.status === 404) {
    return (
      <Screen title="Class" back="arrow">
        <StatusView
          icon="school"
          tone="gray"
          title="This class isn't here any more"
          actionTitle="Your classes"
          onAction={() => navigation.popTo('Classes')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      variant="fixed"
      title={query.data?.name ?? 'Class'}
      back="arrow"
      right={
        query.data && <IconButton icon="qr-code-outline" label="Class code" onPress={showCode} />
      }
    >
      <QueryView query={query}>
        {(schoolClass) => (
          <>
            <ClassTabs
              key={classId}
              schoolClass={schoolClass}
              tab={tab}
              onTabChange={(nextTab) => navigation.setParams({ tab: nextTab })}
              onShowCode={showCode}
            />
            {isCodeVisible && (
              <ClassCodeDialog schoolClass={schoolClass} onClose={() => setIsCodeVisible(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  wideToolbar: { paddingRight: spacing.lg },
  tabs: { flexGrow: 1, flexShrink: 1 },
  tabsContent: { paddingHorizontal: spacing.lg },
  content: { flex: 1 },
  footer: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.track,
  },
});
