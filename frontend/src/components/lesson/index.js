export * from './CoachCard';
export * from './LessonCanvas';
export * from './LessonLoader';
export * from './LessonToolbar';
export * from './ReferencePicture';
export * from './StepHeader';
export * from './StepProgress';
export * from './StepScoreTable';
