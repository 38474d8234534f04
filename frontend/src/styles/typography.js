export const fonts = {
  regular: 'Nunito_400Regular',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
};

export const textStyles = {
  display: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};
