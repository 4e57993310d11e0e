import { useState } from 'react';
import { Linking } from 'react-native';
import { ExternalLinkIcon } from '../../config/icons';
import { useStores } from '../../context/StoresContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconTile } from '../atoms/IconTile';
import { ListRow } from '../molecules/ListRow';

interface Props {
  title: string;
  subtitle: string;
  url: string;
}

/** Opens `url` in another app. If none can open it, the row shows the address. */
export function ExternalLinkRow({ title, subtitle, url }: Props) {
  const { logger } = useStores();
  const [failureText, setFailureText] = useState<string | null>(null);
  useAnnouncement(failureText);

  function openUrl() {
    setFailureText(null);
    Linking.openURL(url).catch(error => {
      logger.logError(`Opening "${url}" failed`, error);
      setFailureText(`This phone couldn’t open ${url}`);
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={ExternalLinkIcon} />}
      title={title}
      subtitle={failureText ?? subtitle}
      onPress={openUrl}
    />
  );
}
