export const font = {
  heading: 'Poppins_600SemiBold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

export const typography = {
  brand: { fontFamily: font.heading, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: font.heading, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: font.heading, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: font.heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: font.strong, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: font.strong, fontSize: 13, lineHeight: 18 },
} as const;
