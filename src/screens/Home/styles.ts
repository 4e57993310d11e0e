import { createThemedStyles, radii } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  spread: { justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  bandStep: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.heroControl,
  },
  reachedBandStep: { backgroundColor: colors.accent },
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between' },
  fullWidthTile: { flexBasis: '100%' },
}));
