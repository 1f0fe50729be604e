import { useAccount } from '../context/account';
import { selectAbuseReports, selectBlocks, selectModerator } from '../firebase/queries/moderation';
import { mapResult, useLiveData, useLivePages } from './useLiveData';

export const useIsModerator = () => Boolean(useLiveData(selectModerator(useAccount().userId)).data);

export const useModeratorReports = () => useLivePages(selectAbuseReports(null), 10);

export function useBlockedIds() {
  return mapResult(useLiveData(selectBlocks(useAccount().userId)), (blocks) =>
    blocks.map((block) => block.blockedId),
  );
}
