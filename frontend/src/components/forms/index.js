export * from './FormError';
export * from './FormField';
export * from './TextField';
export * from './useSchemaForm';
