export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 52,
  /** Content stops growing here in a wide window. */
  column: 640,
  dialog: 420,
} as const;

/** A centered column that is `size.column` wide at most. */
export const contentColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: size.column,
  paddingHorizontal: space.md,
} as const;
