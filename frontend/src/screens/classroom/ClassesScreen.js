import { useNavigation } from '@react-navigation/native';
import { getSum } from '@sureline/core/geometry';
import { formatJoinCode } from '@sureline/core/rooms';
import { StyleSheet, View } from 'react-native';
import { ArtworkTile } from '../../components/gallery';
import {
  AppButton,
  AppText,
  formatCount,
  GradientView,
  Grid,
  Icon,
  ListGroup,
  ListRow,
  MetricCard,
  pluralizeNoun,
  QueryView,
  Screen,
  Section,
  Surface,
  Tag,
} from '../../components/ui';
import { useArtWall, useClasses } from '../../hooks/useClasses';
import { useLayout } from '../../hooks/useLayout';
import { useCurrentUser } from '../../stores/sessionStore';
import { colors, sizes, spacing } from '../../styles';
import { getTileGradient } from '../../styles/childColors';
import { AvatarRow } from './AvatarRow';

const MAX_PICTURE_ROWS = 3;

const METRICS = [
  { field: 'pupilCount', noun: 'pupil', icon: 'people', tone: 'blue' },
  { field: 'assignmentCount', noun: 'assignment', icon: 'clipboard', tone: 'purple' },
  { field: 'weekPictureCount', noun: 'picture', isWeekly: true, icon: 'images', tone: 'green' },
  { field: 'weekMinutes', noun: 'minute', isWeekly: true, icon: 'time', tone: 'orange' },
];

/** The empty state. `children` are its buttons. */
function TeacherIntroduction({ children }) {
  return (
    <View style={styles.introduction}>
      <AvatarRow size={80} style={styles.centered} />
      <AppText variant="title" centered>
        The whole class drawing in five minutes
      </AppText>
      <ListGroup>
        <ListRow
          icon="clipboard"
          title="Paste your class list"
          subtitle="We keep first names and initials only."
        />
        <ListRow
          icon="qr-code"
          tone="purple"
          title="Hand out picture cards"
          subtitle="Pupils need no e-mail and no typed password."
        />
        <ListRow
          icon="help-buoy"
          tone="amber"
          title="See who needs a hand"
          subtitle="Every picture, live, on one board."
        />
      </ListGroup>
      {children}
    </View>
  );
}

function ClassCard({ overview, gradient, onPress }) {
  const { name, code, avatars, isSignInOpen, pupilCount, assignmentCount } = overview;
  const counts = `${formatCount(pupilCount, 'pupil')} · ${formatCount(assignmentCount, 'assignment')}`;
  return (
    <Surface variant="flush" label={`${name}, ${counts}`} onPress={onPress}>
      <GradientView gradient={gradient} style={styles.banner}>
        <AvatarRow avatarIds={avatars.slice(0, 4)} size={48} />
        <Tag
          tone="white"
          icon={isSignInOpen ? 'qr-code' : 'lock-closed'}
          label={isSignInOpen ? formatJoinCode(code) : 'Closed'}
        />
      </GradientView>
      <ListRow
        title={name}
        subtitle={counts}
        right={<Icon name="chevron-forward" size={20} color={colors.textMuted} />}
      />
    </Surface>
  );
}

/** One row of the class's art wall. */
function LatestPictures({ overview: { id: classId, name } }) {
  const navigation = useNavigation();
  const columnCount = useLayout().getColumnCount(150);
  const artworks = useArtWall(classId).data?.slice(0, columnCount);
  if (!artworks) return null;
  return (
    <Section
      title={`New from ${name}`}
      action={
        <AppButton
          title="See all"
          aria-label={`Art wall of ${name}`}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Class', { classId, tab: 'art' })}
        />
      }
    >
      <Grid columnCount={columnCount}>
        {artworks.map((artwork) => (
          <ArtworkTile
            key={artwork.id}
            artwork={artwork}
            caption={artwork.authorNames.join(', ')}
          />
        ))}
      </Grid>
    </Section>
  );
}

export function ClassesScreen({ navigation }) {
  const isGuest = useCurrentUser().kind === 'guest';
  const classesQuery = useClasses();
  const { isTablet, getColumnCount } = useLayout();
  const openNewClass = () => navigation.navigate('NewClass');

  function renderDashboard(classes) {
    if (classes.length === 0) {
      return (
        <TeacherIntroduction>
          <AppButton title="New class" icon="add" onPress={openNewClass} />
        </TeacherIntroduction>
      );
    }
    return (
      <>
        <Grid columnCount={isTablet ? 4 : 2}>
          {METRICS.map(({ field, noun, isWeekly, ...cardProps }) => {
            const total = getSum(classes.map((overview) => overview[field]));
            const label = pluralizeNoun(total, noun);
            return (
              <MetricCard
                key={field}
                value={total}
                label={isWeekly ? `${label} this week` : label}
                style={!isTablet && styles.narrowMetric}
                {...cardProps}
              />
            );
          })}
        </Grid>
        <Section
          title="Your classes"
          action={<AppButton title="New class" icon="add" size="small" onPress={openNewClass} />}
        >
          <Grid columnCount={getColumnCount(320)}>
            {classes.map((overview, index) => (
              <ClassCard
                key={overview.id}
                overview={overview}
                gradient={getTileGradient(index)}
                onPress={() => navigation.navigate('Class', { classId: overview.id })}
              />
            ))}
          </Grid>
        </Section>
        {classes
          .filter(({ weekPictureCount }) => weekPictureCount > 0)
          .slice(0, MAX_PICTURE_ROWS)
          .map((overview) => (
            <LatestPictures key={overview.id} overview={overview} />
          ))}
      </>
    );
  }

  return (
    <Screen title="Classes" back="arrow">
      {isGuest ? (
        <TeacherIntroduction>
          <AppText muted centered>
            A class belongs to a teacher's account, which is free.
          </AppText>
          <AppButton
            title="Create an account"
            onPress={() => navigation.replace('Register', { next: 'Classes' })}
          />
        </TeacherIntroduction>
      ) : (
        <QueryView query={classesQuery}>{renderDashboard}</QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    gap: spacing.lg,
  },
  narrowMetric: { gap: spacing.sm, padding: spacing.md },
  centered: { alignSelf: 'center' },
  banner: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
});
