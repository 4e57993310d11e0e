import { Column } from '../atoms/Flex';
import { AdviceCard } from '../molecules/AdviceCard';
import { LockedPanel } from '../molecules/LockedPanel';
import { PaywallButton } from './purchases/PaywallButton';

interface Props {
  title: string;
  text: string;
  buttonLabel: string;
  /** What each panel would tell, by its title. */
  descriptions: Record<string, string>;
  testID?: string;
}

/** Stands in for the Premium part of a screen: the offer, then a placeholder for each panel. */
export function LockedPanels({
  title,
  text,
  buttonLabel,
  descriptions,
  testID,
}: Props) {
  return (
    <Column testID={testID} gap="md">
      <AdviceCard title={title} text={text}>
        <PaywallButton label={buttonLabel} />
      </AdviceCard>
      {Object.entries(descriptions).map(([panelTitle, description]) => (
        <LockedPanel
          key={panelTitle}
          title={panelTitle}
          description={description}
        />
      ))}
    </Column>
  );
}
