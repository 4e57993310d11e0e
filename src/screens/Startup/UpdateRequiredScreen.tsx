import { StandaloneScreen } from '../../components/templates/StandaloneScreen';
import { DownloadIcon } from '../../config/icons';

/** Offers no reset: the data is sound, and this release cannot tell which of its records to keep. */
export function UpdateRequiredScreen() {
  return (
    <StandaloneScreen
      icon={DownloadIcon}
      title="Update Pacemark to carry on"
      text="Your progress comes from a newer version of the app, and has been left as it is. Install the latest version from your app store to open it."
    />
  );
}
