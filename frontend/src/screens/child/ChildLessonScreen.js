import { useNavigation } from '@react-navigation/native';
import { CHILD_TOLERANCE_SCALE } from '@sureline/core/family';
import { useState } from 'react';
import { DrawingReplay } from '../../components/canvas';
import { Celebration, ChildLessonLayout, HomeButton } from '../../components/child';
import { LessonLoader } from '../../components/lesson';
import { useLessonSaving } from '../../components/lesson/useLessonSaving';
import { Picture, Screen } from '../../components/ui';
import { useLessonSession } from '../../hooks/useLessonSession';
import { useLiveBoardReport } from '../../hooks/useLiveBoardReport';
import { useProgress } from '../../hooks/useProgress';
import { sizes } from '../../styles';
import { UnavailableView } from './UnavailableView';
import { getActivityRoute, useChildHome } from './useChildHome';

function LessonCelebration({ result, stickerShapes }) {
  const navigation = useNavigation();
  const { featured } = useChildHome();
  const openNext = () =>
    featured ? navigation.replace(...getActivityRoute(featured)) : navigation.popTo('Main');
  return (
    <Celebration
      stars={result.stars}
      stickerShapes={stickerShapes}
      playLabel="Next picture"
      onPlay={openNext}
    >
      <DrawingReplay drawing={result.drawing} autoPlay buttonSize="large" />
    </Celebration>
  );
}

function ChildLessonPlayer({ loaded }) {
  const { lesson, draft } = loaded;
  const [result, setResult] = useState(null);
  const [isFirstFinish] = useState(useProgress()[lesson.id]?.status !== 'completed');
  const session = useLessonSession(lesson, { draft, toleranceScale: CHILD_TOLERANCE_SCALE });
  const { isFinishing, finishLesson } = useLessonSaving(session, loaded, setResult);
  useLiveBoardReport(session, { isFinished: result !== null });

  if (result)
    return (
      <LessonCelebration
        result={result}
        stickerShapes={isFirstFinish ? lesson.picture : undefined}
      />
    );
  return (
    <Screen
      variant="fixed"
      title={lesson.title}
      left={<HomeButton />}
      right={<Picture shapes={lesson.picture} size={sizes.childTarget} />}
    >
      <ChildLessonLayout session={session} disabled={isFinishing} onFinish={finishLesson} />
    </Screen>
  );
}

export function ChildLessonScreen({ route }) {
  const { lessonId } = route.params;
  return (
    <LessonLoader key={lessonId} lessonId={lessonId} lockedView={<UnavailableView />}>
      {(loaded) => <ChildLessonPlayer loaded={loaded} />}
    </LessonLoader>
  );
}
