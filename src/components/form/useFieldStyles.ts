import { createStyles } from '../../theme/createStyles';

export const useFieldStyles = createStyles(
  ({ colors, fonts, radii, sizes, spacing, tones, typography }) => ({
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: tones.red.foreground, boxShadow: `0 0 0 1px ${tones.red.foreground}` },
    readOnly: { backgroundColor: colors.muted },
    content: {
      flex: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: sizes.cardPadding,
    },
    input: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      // The box draws the focus ring.
      outlineWidth: 0,
      outlineStyle: 'solid',
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    multiline: {
      minHeight: 112,
      maxHeight: 260,
      lineHeight: typography.body.lineHeight,
      textAlignVertical: 'top',
    },
  }),
);
