export * from './AccountFormScreen';
export * from './ChoiceCard';
export * from './CredentialFields';
export * from './FeatureIntroduction';
export * from './RegistrationPrompt';
export * from './ShowcaseLayout';
