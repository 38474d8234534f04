export * from './ChoiceCard';
export * from './CredentialFields';
export * from './ShowcaseLayout';
