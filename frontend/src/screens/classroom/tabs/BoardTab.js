import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BoardTile, describeTile, PupilDialog } from '../../../components/classroom';
import { AppText, GridList, Picture } from '../../../components/ui';
import { useLessonSummary } from '../../../hooks/useCourses';
import { useLayout } from '../../../hooks/useLayout';
import { colors, radii } from '../../../styles';
import { BoardHeader } from './BoardHeader';
import { NoPupilsView } from './NoPupilsView';

const LARGE_TILE = { minItemWidth: 175, pictureSize: 124 };
const SMALL_TILE = { minItemWidth: 148, pictureSize: 88 };
const PHONE_TILE = { minItemWidth: 148, pictureSize: 104 };
/** A larger class gets small tiles, so that 28 pupils fit a tablet without scrolling. */
const MAX_LARGE_TILE_COUNT = 18;

function getTileSizes(isTablet, tileCount) {
  if (!isTablet) return PHONE_TILE;
  return tileCount > MAX_LARGE_TILE_COUNT ? SMALL_TILE : LARGE_TILE;
}

function TileDetails({ entry }) {
  const lesson = entry.tile?.lesson;
  const title = useLessonSummary(lesson?.lessonId)?.title;
  if (entry.status === 'lockedOut') return null;
  return (
    <>
      {lesson && (
        <Picture
          shapes={lesson.shapes}
          label={`${title ?? 'Their picture'} so far`}
          style={styles.picture}
        />
      )}
      <AppText variant="strong" centered>
        {describeTile(entry)}
      </AppText>
    </>
  );
}

export function BoardTab({ schoolClass, board, onShowCode }) {
  const [selectedId, setSelectedId] = useState(null);
  const { minItemWidth, pictureSize } = getTileSizes(useLayout().isTablet, board.entries.length);
  const selectedEntry = board.entries.find(({ pupil }) => pupil.id === selectedId);
  if (board.entries.length === 0) return <NoPupilsView classId={schoolClass.id} />;

  return (
    <>
      <GridList
        data={board.entries}
        minItemWidth={minItemWidth}
        keyExtractor={({ pupil }) => pupil.id}
        renderItem={({ item }) => (
          <BoardTile {...item} pictureSize={pictureSize} onSelect={setSelectedId} />
        )}
        ListHeaderComponent={
          <BoardHeader
            schoolClass={schoolClass}
            board={board}
            onShowCode={onShowCode}
            onSelectPupil={setSelectedId}
          />
        }
      />
      {selectedEntry && (
        <PupilDialog
          schoolClass={schoolClass}
          pupil={selectedEntry.pupil}
          onClose={() => setSelectedId(null)}
        >
          <TileDetails entry={selectedEntry} />
        </PupilDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    maxWidth: 360,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.paperEdge,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
});
