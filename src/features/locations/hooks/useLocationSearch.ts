import type { Point } from '@domain/geo';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { parseQuery } from '../suggestions';

export interface LocationSearch {
  query: string;
  isOpen: boolean;
  /** The last GhanaPostGPS code in the query. It outlives the query, for the address text. */
  digitalAddress: string | null;
  changeQuery: (query: string) => void;
  openSearch: () => void;
  closeSearch: () => void;
  removeDigitalAddress: () => void;
}

interface LocationSearchOptions {
  initialQuery: string;
  cityCenter: Point;
  onPastePoint: (point: Point) => void;
}

function findDigitalAddress(query: string, cityCenter: Point): string | null {
  const { location } = parseQuery(query, cityCenter);
  return location?.kind === 'digital_address' ? location.code : null;
}

/** A keystroke adds or removes one character at the end; anything else is a paste or a cut. */
function isKeystroke(shorterText: string, longerText: string): boolean {
  return longerText.slice(0, -1) === shorterText;
}

/** Pasted text can replace a longer query, but deleting a word leaves the query's start. */
function isPaste(query: string, nextQuery: string): boolean {
  return Math.abs(nextQuery.length - query.length) > 1 && !query.startsWith(nextQuery);
}

export function useLocationSearch(options: LocationSearchOptions): LocationSearch {
  const { initialQuery, cityCenter, onPastePoint } = options;
  const [query, setQuery] = useState(initialQuery);
  const [isOpen, setIsOpen] = useState(initialQuery !== '');
  const [digitalAddress, setDigitalAddress] = useState(() =>
    findDigitalAddress(initialQuery, cityCenter),
  );

  function closeSearch(): void {
    Keyboard.dismiss();
    setIsOpen(false);
    setQuery('');
  }

  function changeQuery(nextQuery: string): void {
    const { location } = parseQuery(nextQuery, cityCenter);
    // Typed coordinates are valid before they are complete, so only pasted ones drop the pin.
    if (location?.kind === 'coordinates' && isPaste(query, nextQuery)) {
      onPastePoint(location);
      closeSearch();
      return;
    }
    if (location?.kind === 'digital_address') setDigitalAddress(location.code);
    else if (isKeystroke(nextQuery, query) && findDigitalAddress(query, cityCenter)) {
      setDigitalAddress(null);
    }
    setQuery(nextQuery);
    setIsOpen(true);
  }

  return {
    query,
    isOpen,
    digitalAddress,
    changeQuery,
    openSearch: () => setIsOpen(true),
    closeSearch,
    removeDigitalAddress: () => setDigitalAddress(null),
  };
}
