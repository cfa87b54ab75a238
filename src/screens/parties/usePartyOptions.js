import { useQuery } from '../../hooks';
import { buildOptions } from '../../utils/options';

/**
 * Returns the party with `partyId` and the options of a party field. An archived party is an
 * option only while it is the chosen one. The caller must be an `observer`.
 */
export function usePartyOptions({ activeParties, detailQuery, partyId }) {
  const activeParty = activeParties.find(({ id }) => id === partyId);
  const isUnlisted = partyId !== null && !activeParty;
  const detail = useQuery(detailQuery, partyId, { isEnabled: isUnlisted });
  const unlistedParty = isUnlisted ? detail.data : undefined;

  return {
    party: activeParty ?? unlistedParty,
    options: buildOptions(
      unlistedParty ? [...activeParties, unlistedParty] : activeParties,
    ),
  };
}
