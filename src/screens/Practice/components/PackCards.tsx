import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { PaywallButton } from '../../../components/organisms/purchases/PaywallButton';
import type { SectionId } from '../../../content/types';
import { usePracticeContext } from '../../../hooks/usePractice';
import { isTypePack } from '../../../modules/planning/packs';
import { getSectionPacks } from '../../../modules/planning/practiceContext';
import { PackRow } from './PackRow';

export function PackCards({ sectionId }: { sectionId: SectionId }) {
  const navigation = useNavigation();
  const { access, catalogue } = usePracticeContext();
  const [typePacks, mixedPacks] = partition(
    getSectionPacks(catalogue.packs, sectionId),
    isTypePack,
  );
  return (
    <>
      <Card title="Mixed packs" gap="sm">
        {mixedPacks.map(pack => (
          <PackRow key={pack.id} pack={pack} />
        ))}
      </Card>
      <Card title="Packs by question type" gap="sm">
        {typePacks.map(pack => (
          <PackRow key={pack.id} pack={pack} />
        ))}
        {access.isPremium ? (
          <Button
            label={`See your ${sectionId} question types`}
            tone="quiet"
            onPress={() => navigation.navigate('SectionDetail', { sectionId })}
          />
        ) : (
          <PaywallButton label="Unlock every pack" tone="quiet" />
        )}
      </Card>
    </>
  );
}
