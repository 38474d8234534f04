export * from './Avatar';
export * from './ConsentCheckbox';
