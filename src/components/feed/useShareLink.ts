import { useServices } from '../../context/ServicesContext';
import { buildDeepLink } from '../../navigation/links';
import { showErrorToast } from '../toast';

const MAX_CAPTION_LENGTH = 140;

/** Opens the share sheet with the start of `caption` and the deep link of `path`. */
export function useShareLink(): (caption: string, path: string) => void {
  const { systemActions } = useServices();
  return (caption, path) => {
    const characters = Array.from(caption);
    const ellipsis = characters.length > MAX_CAPTION_LENGTH ? '…' : '';
    const excerpt = characters.slice(0, MAX_CAPTION_LENGTH).join('') + ellipsis;
    systemActions.shareText(`${excerpt}\n${buildDeepLink(path)}`).catch(showErrorToast);
  };
}
