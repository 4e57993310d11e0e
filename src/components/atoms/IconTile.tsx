import { StyleSheet, View } from 'react-native';
import type { Icon } from '../../config/icons';
import { SECTION_ICONS } from '../../config/labels';
import type { SectionId } from '../../content/types';
import { radii, sectionRoles, type Tone, tones, useTheme } from '../../theme';

interface Props {
  icon: Icon;
  tone?: Tone;
  isDisc?: boolean;
}

export function IconTile({ icon: TileIcon, tone = 'quiet', isDisc }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isDisc && styles.disc,
        { backgroundColor: colors[background] },
      ]}
    >
      <TileIcon size={isDisc ? 24 : 20} color={colors[foreground]} />
    </View>
  );
}

export function SectionTile({ sectionId }: { sectionId: SectionId }) {
  const { colors } = useTheme();
  const SectionIcon = SECTION_ICONS[sectionId];
  const { mark, fill } = sectionRoles[sectionId];
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <SectionIcon size={20} color={colors[mark]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  disc: {
    width: 48,
    height: 48,
    alignSelf: 'center',
    borderRadius: radii.pill,
  },
});
