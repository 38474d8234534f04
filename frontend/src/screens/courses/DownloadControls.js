import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppButton, AppText, Icon, IconButton, ProgressBar } from '../../components/ui';
import { useLessonDownloads } from '../../hooks/useLessonDownloads';
import { colors, sizes, spacing, tones } from '../../styles';

export function LessonDownloadButton({ lesson }) {
  const { isDownloaded, isDownloading, startDownload, removeDownload } = useLessonDownloads([
    lesson.id,
  ]);
  if (isDownloading) {
    return (
      <ActivityIndicator
        aria-label={`Downloading ${lesson.title}`}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (isDownloaded) {
    return (
      <IconButton
        icon="cloud-done"
        label={`Remove the download of ${lesson.title}`}
        color={tones.green.foreground}
        onPress={removeDownload}
      />
    );
  }
  return (
    <IconButton
      icon="cloud-download-outline"
      label={`Download ${lesson.title}`}
      color={colors.primary}
      onPress={startDownload}
    />
  );
}

/** Downloads `lessonIds`, the lessons of `course` that the user can open. */
export function CourseDownloadControl({ course, lessonIds }) {
  const { downloadedCount, isDownloaded, isDownloading, startDownload, removeDownload } =
    useLessonDownloads(lessonIds);
  const isWholeCourse = lessonIds.length === course.lessons.length;
  if (isDownloading) {
    return (
      <View style={styles.row}>
        <AppText variant="label">{`Downloaded ${downloadedCount} of ${lessonIds.length}`}</AppText>
        <ProgressBar
          value={downloadedCount / lessonIds.length}
          label="Download progress"
          style={styles.fill}
        />
      </View>
    );
  }
  if (isDownloaded) {
    return (
      <View style={styles.row}>
        <Icon name="cloud-done" color={tones.green.foreground} />
        <AppText variant="label" style={styles.fill}>
          {isWholeCourse ? 'Ready to draw offline' : 'Free lessons ready offline'}
        </AppText>
        <AppButton title="Remove" variant="text" size="small" onPress={removeDownload} />
      </View>
    );
  }
  return (
    <AppButton
      title={isWholeCourse ? 'Download course' : 'Download the free lessons'}
      icon="cloud-download-outline"
      variant="outline"
      size="small"
      onPress={startDownload}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  spinner: { width: sizes.target },
});
