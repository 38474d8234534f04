export * from './CompassCard';
export * from './SkillCard';
export * from './SkillProfileGate';
export * from './SkillProfileView';
export * from './TrainerArt';
export * from './TrainerCanvas';
export * from './trainerMarks';
export * from './WarmUpCard';
