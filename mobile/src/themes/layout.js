export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { field: 8, card: 12, sheet: 20, pill: 999 };

export const sizes = {
  touchTarget: 48,
  button: 52,
  toolbar: 56,
  // Forms and details keep this width on tablets.
  maxContentWidth: 720,
  // The space that a list leaves below its last row for the floating button.
  floatingButtonClearance: 88,
};

export const breakpoints = { navigationRail: 768, splitView: 960 };

/** Centers a full-width view on screens wider than `sizes.maxContentWidth`. */
export const readableWidth = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' };
