import { Platform } from 'react-native';
import { ExternalLinkRow } from '../ExternalLinkRow';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_URL = 'https://play.google.com/store/account/subscriptions';

/** Opens the store's subscription page, the only place where a subscription can be cancelled. */
export function SubscriptionsLink(props: { title: string; subtitle: string }) {
  return (
    <ExternalLinkRow
      {...props}
      url={Platform.OS === 'ios' ? APP_STORE_URL : GOOGLE_PLAY_URL}
    />
  );
}
