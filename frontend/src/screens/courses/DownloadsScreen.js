import { getSum } from '@sureline/core/geometry';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { LessonArt } from '../../components/lists';
import {
  AppButton,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Section,
  showErrorToast,
  StatusView,
  Surface,
} from '../../components/ui';
import { useCourses } from '../../hooks/useCourses';
import { useDaily } from '../../hooks/useDaily';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useLessonDownloads } from '../../hooks/useLessonDownloads';
import { useCurrentUser } from '../../stores/sessionStore';
import { colors, radii } from '../../styles';
import { clearArtworkCache, listCachedArtworkIds } from '../../sync/artworkSync';
import { useDownloads } from '../../sync/downloads';

const ART_SIZE = 56;

/** `course` is undefined for lessons that have left the catalogue. */
function CourseDownloadRow({ course, downloads }) {
  const { removeDownload } = useLessonDownloads(downloads.map(({ lessonId }) => lessonId));
  const title = course?.title ?? 'Other lessons';
  const kilobytes = Math.ceil(getSum(downloads.map(({ byteCount }) => byteCount)) / 1000);
  const lessonCount = course?.lessons.length ?? downloads.length;
  return (
    <ListRow
      icon="library"
      left={
        course && (
          <LessonArt
            lessonId={downloads[0].lessonId}
            category={course.category}
            height={ART_SIZE}
            style={styles.art}
          />
        )
      }
      title={title}
      subtitle={`${downloads.length} of ${lessonCount} lessons · ${kilobytes} kB`}
      right={
        <IconButton
          icon="trash-outline"
          label={`Remove ${title}`}
          color={colors.textMuted}
          onPress={removeDownload}
        />
      }
    />
  );
}

function CourseDownloads({ onBrowse }) {
  const lessonsById = useCourses().data?.lessonsById;
  const downloads = useDownloads().filter(({ isAutomatic }) => !isAutomatic);
  const getCourse = ({ lessonId }) => lessonsById?.get(lessonId)?.course;
  if (downloads.length === 0) {
    return (
      <Surface variant="flush">
        <StatusView
          icon="download"
          title="Draw without a connection"
          message="Open a course to download it, or any of its lessons."
          actionTitle="Browse courses"
          onAction={onBrowse}
        />
      </Surface>
    );
  }
  return (
    <ListGroup>
      {[...new Set(downloads.map(getCourse))].map((course) => (
        <CourseDownloadRow
          key={course?.id ?? ''}
          course={course}
          downloads={downloads.filter((download) => getCourse(download) === course)}
        />
      ))}
    </ListGroup>
  );
}

function DailyDownloadsRow() {
  const { date: today, assignments } = useDaily();
  const downloadedIds = useDownloads().map(({ lessonId }) => lessonId);
  const readyCount = assignments.filter(
    ({ date, lessonId }) => date >= today && downloadedIds.includes(lessonId),
  ).length;
  return (
    <ListRow
      icon="calendar"
      tone="orange"
      title="Daily lessons"
      subtitle={`${readyCount} ready for today and the week ahead`}
    />
  );
}

function ArtworkCacheRow() {
  const userId = useCurrentUser().id;
  const { data: artworkIds = [] } = useDeviceQuery(() => listCachedArtworkIds(userId));
  const clearCacheMutation = useMutation({
    mutationFn: () => clearArtworkCache(userId),
    onError: () => showErrorToast("We couldn't free that space"),
  });
  const cachedCount = clearCacheMutation.isSuccess ? 0 : artworkIds.length;
  return (
    <ListRow
      icon="images"
      tone="purple"
      title="Copies of synced pictures"
      subtitle={`${cachedCount} kept for viewing offline`}
      right={
        cachedCount > 0 && (
          <AppButton
            title="Clear"
            variant="outline"
            size="small"
            loading={clearCacheMutation.isPending}
            onPress={() => clearCacheMutation.mutate()}
          />
        )
      }
    />
  );
}

export function DownloadsScreen({ navigation }) {
  return (
    <Screen title="Downloads" back="arrow" variant="form">
      <CourseDownloads onBrowse={() => navigation.popTo('Main', { screen: 'Courses' })} />
      <Section title="Kept automatically">
        <ListGroup>
          <DailyDownloadsRow />
          <ArtworkCacheRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ art: { width: ART_SIZE, borderRadius: radii.control } });
