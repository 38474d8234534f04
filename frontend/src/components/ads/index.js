export * from './AdBanner';
export * from './InterstitialGate';
