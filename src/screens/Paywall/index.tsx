import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { Link } from '../../components/atoms/Link';
import { Text } from '../../components/atoms/Text';
import { Banner } from '../../components/molecules/Banner';
import { DataTable } from '../../components/organisms/figures/DataTable';
import { Screen } from '../../components/templates/Screen';
import { ARTICLES } from '../../config/articles';
import { WifiOffIcon } from '../../config/icons';
import { PURCHASE_FAILURE_MESSAGES } from '../../config/labels';
import type { ScreenProps } from '../../config/routes';
import { useLauncher } from '../../context/LauncherContext';
import { useLayout } from '../../hooks/useLayout';
import { useIsPremium } from '../../hooks/useStoreState';
import { PlanCard } from './components/PlanCard';
import { getComparisonRows } from './helpers';
import { usePaywall } from './hooks/usePaywall';
import { useStyles } from './styles';

const PLAN_IDS = ['monthly', 'block3', 'lifetime'] as const;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const styles = useStyles();
  const { request } = route.params;
  const { openRequest } = useLauncher();
  const { cardContentWidth } = useLayout();
  const { plans, pendingCall, failure, loadPlans, buyPlan, restorePlan } =
    usePaywall();
  const isPremium = useIsPremium();

  // Covers a purchase, a restore, and a late purchase that an entitlement check finds.
  useFocusEffect(
    useCallback(() => {
      if (isPremium) {
        navigation.goBack();
        if (request) {
          openRequest(request);
        }
      }
    }, [isPremium, navigation, openRequest, request]),
  );

  const banner = failure && (
    <Banner
      isFixed
      tone="warning"
      icon={failure === 'offline' ? WifiOffIcon : undefined}
      message={PURCHASE_FAILURE_MESSAGES[failure]}
    />
  );
  return (
    <Screen title="Premium" banner={banner}>
      <Card isHero gap="sm">
        <Text role="heading" variant="hero" color="onHero">
          See where every mark goes
        </Text>
        <Text color="onHeroMuted">
          Every pack, every mock and the full coaching report. All three plans
          unlock the same things.
        </Text>
      </Card>
      {PLAN_IDS.map(planId => {
        const plan = plans?.find(({ id }) => id === planId);
        return (
          <PlanCard
            key={planId}
            planId={planId}
            plan={plan}
            isLoading={pendingCall === 'plans' || pendingCall === planId}
            isDisabled={pendingCall !== null}
            onPress={plan ? () => buyPlan(planId) : loadPlans}
          />
        );
      })}
      <Button
        label="Restore purchases"
        tone="quiet"
        isLoading={pendingCall === 'restore'}
        disabled={pendingCall !== null}
        onPress={restorePlan}
      />
      <Card>
        <DataTable
          width={cardContentWidth}
          block={{
            type: 'table',
            title: 'What you get',
            columns: ['Included', 'Free', 'Premium'],
            rows: getComparisonRows(),
          }}
        />
      </Card>
      <Row wrap style={styles.links}>
        {(['terms', 'privacy', 'questions'] as const).map(articleId => (
          <Link
            key={articleId}
            label={ARTICLES[articleId].title}
            onPress={() => navigation.navigate('Article', { articleId })}
          />
        ))}
      </Row>
    </Screen>
  );
}
