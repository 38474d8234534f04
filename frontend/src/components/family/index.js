export * from './Avatar';
export * from './ChildFields';
export * from './ConsentCheckbox';
export * from './PinDialog';
export * from './PinResetForm';
export * from './PracticeChart';
export * from './PracticeMetrics';
export * from './ProfileSwitchButton';
