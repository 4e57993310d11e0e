import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Button } from '../../atoms/Button';

export function PaywallButton(
  props: Omit<ComponentProps<typeof Button>, 'onPress'>,
) {
  const navigation = useNavigation();
  return (
    <Button {...props} onPress={() => navigation.navigate('Paywall', {})} />
  );
}
