import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAllRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { getSpeciesKey, searchRecordedSpecies, type SpeciesNames } from '@/lib/domain/stock/search';

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 2;
/** The server rejects longer queries. */
const MAX_QUERY_LENGTH = 100;
const MAX_RECORDED_SPECIES = 3;
const MAX_SUGGESTIONS = 5;

export interface SpeciesSuggestions {
  suggestions: { species: SpeciesNames; isRecorded: boolean }[];
  lookupStatus: 'idle' | 'loading' | 'success' | 'error';
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return debouncedText;
}

/** The keeper's recorded species that match `text`, followed by the server's matches. */
export function useSpeciesSuggestions(text: string): SpeciesSuggestions {
  const { backend } = useServices();
  const records = useAllRecords();
  const trimmedText = text.trim().slice(0, MAX_QUERY_LENGTH);
  const query = useDebouncedText(trimmedText);
  const lookup = useQuery({
    queryKey: ['species', query],
    queryFn: ({ signal }) => backend.searchSpecies(query, signal),
    enabled: query.length >= MIN_QUERY_LENGTH,
    placeholderData: query.length >= MIN_QUERY_LENGTH ? keepPreviousData : undefined,
    staleTime: Infinity,
  });
  if (trimmedText === '') return { suggestions: [], lookupStatus: 'idle' };

  const matches = lookup.data ?? [];
  const matchKeys = new Set(matches.map(getSpeciesKey));
  // A match replaces a recorded species of the same name that has no scientific name.
  const recorded = searchRecordedSpecies(records, trimmedText)
    .filter((species) => species.scientificName || !matchKeys.has(getSpeciesKey(species)))
    .slice(0, matches.length > 0 ? MAX_RECORDED_SPECIES : MAX_SUGGESTIONS);
  const recordedKeys = new Set(recorded.map(getSpeciesKey));
  const suggestions = [
    ...recorded.map((species) => ({ species, isRecorded: true })),
    ...matches
      .filter((species) => !recordedKeys.has(getSpeciesKey(species)))
      .map((species) => ({ species, isRecorded: false })),
  ].slice(0, MAX_SUGGESTIONS);

  if (trimmedText.length < MIN_QUERY_LENGTH) return { suggestions, lookupStatus: 'idle' };
  if (query !== trimmedText || lookup.isFetching) return { suggestions, lookupStatus: 'loading' };
  return { suggestions, lookupStatus: lookup.isError ? 'error' : 'success' };
}
