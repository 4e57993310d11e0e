import { useIsFocused } from '@react-navigation/native';
import { useStores } from '../../context/StoresContext';
import { useStatus } from '../../hooks/useStoreState';
import { Banner } from '../molecules/Banner';

export function StorageBanners() {
  const { status } = useStores();
  const isWriteFailing = useStatus(state => state.isWriteFailing);
  const hasDamagedRecord = useStatus(state => state.hasDamagedRecord);
  if (!useIsFocused()) {
    return null;
  }
  if (isWriteFailing) {
    return (
      <Banner
        isFixed
        tone="danger"
        message="Couldn’t save. Your phone may be full. Carry on and keep the app open: it is trying again."
      />
    );
  }
  return (
    hasDamagedRecord && (
      <Banner
        isFixed
        tone="warning"
        message="Some saved data was damaged and has been set aside. Everything else is safe."
        onDismiss={status.dismissDamageNotice}
      />
    )
  );
}
