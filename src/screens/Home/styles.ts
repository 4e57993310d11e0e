import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';

export const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  bandStep: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.lightNavy,
  },
  reachedBandStep: { backgroundColor: colors.lime },
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between' },
  fullWidthTile: { flexBasis: '100%' },
});
