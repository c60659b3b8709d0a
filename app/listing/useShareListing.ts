import { useServices } from '@/context/ServicesContext';
import { useCampusConfig } from '@/hooks/useCampusConfig';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { Listing } from '@/lib/api/types';
import { getListingLink } from '@/lib/links';

export function useShareListing(): (listing: Listing) => void {
  const { config, shareText } = useServices();
  const showErrorToast = useErrorToast();
  // The API serves the link pages too, so its URL works while the campus settings are not loaded.
  const publicUrl = useCampusConfig().data?.publicUrl ?? config.apiUrl;

  return (listing) => void shareText(getListingLink(publicUrl, listing.id)).catch(showErrorToast);
}
