export * from './CourseCard';
export * from './LessonPicture';
export * from './LessonRow';
export * from './LessonTile';
export * from './LockBadge';
export * from './SwitchRow';
