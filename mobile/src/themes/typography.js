export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
};

function defineStyle(fontSize, lineHeight, weight) {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight] };
}

export const typography = {
  caption: defineStyle(12, 16, 'regular'),
  small: defineStyle(13, 18, 'regular'),
  label: defineStyle(13, 18, 'medium'),
  body: defineStyle(15, 22, 'regular'),
  title: defineStyle(17, 24, 'semibold'),
  headline: defineStyle(20, 28, 'semibold'),
  display: defineStyle(30, 38, 'semibold'),
  timer: defineStyle(56, 68, 'semibold'),
};

export const MAX_FONT_SCALE = 1.6;
