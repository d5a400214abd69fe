import { useState } from 'react';
import { matchesQuery } from '../utils/text';
import useSites from './useSites';

const SEARCH_MIN_SITE_COUNT = 7;

export default function useSiteSearch() {
  const { sites } = useSites();
  const [query, setQuery] = useState('');
  return {
    query,
    setQuery,
    isSearchable: sites.length >= SEARCH_MIN_SITE_COUNT,
    matchingSites: sites.filter(site => matchesQuery(site.name, query)),
  };
}
